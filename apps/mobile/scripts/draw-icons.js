// Draws the app's icon, a shield with a tick, at each size that app.json and the web manifest name.
const { Buffer } = require('node:buffer');
const path = require('node:path');
const sharp = require('sharp');
const { appRoot } = require('./expo-export');

const TEAL = '#0D7377';
const SHIELD =
  'M0-300C80-245 165-220 250-212V10C250 160 140 255 0 312C-140 255-250 160-250 10V-212C-165-220-80-245 0-300Z';
const TICK = 'M-112 8L-30 90L120-78';

const drawing = ({ ground, corner = 0, scale }) => `
  <svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">
    <mask id="mark">
      <g transform="scale(${scale})">
        <path d="${SHIELD}" fill="#fff"/>
        <path d="${TICK}" fill="none" stroke="#000" stroke-width="62" stroke-linecap="round" stroke-linejoin="round"/>
      </g>
    </mask>
    <rect x="-512" y="-512" width="1024" height="1024" rx="${corner}" fill="${ground}"/>
    <rect x="-512" y="-512" width="1024" height="1024" fill="#fff" mask="url(#mark)"/>
  </svg>`;

const icons = [
  { file: 'assets/icon.png', size: 1024, ground: TEAL, scale: 1.05 },
  { file: 'assets/icon-foreground.png', size: 1024, ground: 'none', scale: 0.8 },
  { file: 'assets/favicon.png', size: 96, ground: TEAL, corner: 220, scale: 1.25 },
  { file: 'public/icon.png', size: 512, ground: TEAL, scale: 1.05 },
];

for (const { file, size, ...look } of icons) {
  sharp(Buffer.from(drawing(look)))
    .resize(size)
    .png({ palette: true })
    .toFile(path.join(appRoot, file));
}

// Where `expo export` leaves the web app in a checkout.
import path from 'node:path';

export const WEB_BUILD = path.resolve(__dirname, '../../mobile/dist/web');

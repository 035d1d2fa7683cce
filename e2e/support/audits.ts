// Checks of the screen or sheet in front: axe's rules, and whether every word can be read.
import AxeBuilder from '@axe-core/playwright';
import type { BrowserContext, Page } from '@playwright/test';

/** Serious and critical violations, as "rule: element". */
export async function axeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Turns up the browser's own text size, as its settings page does. */
export const withTextAt = (percent: number) => async (context: BrowserContext) => {
  const [page] = context.pages();
  const devTools = await context.newCDPSession(page!);
  await devTools.send('Page.setFontSizes', { fontSizes: { standard: (16 * percent) / 100 } });
};

/** Words that are split over two lines, cut off, beyond the screen's side or on top of another. */
export const unreadableWords = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const SLACK = 1.5;
    const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const faults: string[] = [];
    const inView: { word: string; box: DOMRect }[] = [];

    const fitsAcross = (box: DOMRect, frame: DOMRect): boolean =>
      box.left >= frame.left - SLACK && box.right <= frame.right + SLACK;
    const fitsDown = (box: DOMRect, frame: DOMRect): boolean =>
      box.top >= frame.top - SLACK && box.bottom <= frame.bottom + SLACK;

    function placeOf(box: DOMRect, holder: Element): 'in view' | 'scrolled away' | 'cut off' {
      for (let outer: Element | null = holder; outer; outer = outer.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(outer);
        const frame = outer.getBoundingClientRect();
        if (overflowX !== 'visible' && !fitsAcross(box, frame)) {
          return overflowX === 'auto' ? 'scrolled away' : 'cut off';
        }
        if (overflowY !== 'visible' && !fitsDown(box, frame)) {
          return overflowY === 'auto' ? 'scrolled away' : 'cut off';
        }
      }
      return 'in view';
    }

    const texts = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      const holder = text.parentElement!;
      const isShown = holder.checkVisibility({ visibilityProperty: true, opacityProperty: true });
      // A toast floats over the screen on purpose.
      if (!isShown || holder.closest('[aria-hidden=true], [role=status]')) continue;
      for (const { 0: word, index } of text.textContent!.matchAll(/[\p{L}\d’]+/gu)) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const lines = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (lines.length > 1) faults.push(`"${word}" is split`);
        if (lines.length !== 1) continue;
        // A font's box stands taller than its letters.
        const { x, y, width, height } = lines[0]!;
        const box = new DOMRect(x, y + height / 5, width, (height * 3) / 5);
        const place = placeOf(box, holder);
        if (place === 'cut off') faults.push(`"${word}" is cut off`);
        if (place === 'in view') inView.push({ word, box });
      }
    }

    for (const [index, { word, box }] of inView.entries()) {
      for (const { word: other, box: under } of inView.slice(0, index)) {
        const across = Math.min(box.right, under.right) - Math.max(box.left, under.left);
        const down = Math.min(box.bottom, under.bottom) - Math.max(box.top, under.top);
        if (across > SLACK && down > SLACK) faults.push(`"${word}" overlaps "${other}"`);
      }
    }
    if (document.documentElement.scrollWidth > innerWidth) faults.push('the page is too wide');
    return faults;
  });

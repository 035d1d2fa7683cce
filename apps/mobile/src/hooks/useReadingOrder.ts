// Keeps recycled rows in their list's order in the page, which Tab and screen readers follow.
import { useLayoutEffect, type RefObject } from 'react';

const indexes = new WeakMap<Element, number>();
const unsorted = new WeakSet<Element>();

const follows = (later: Element, earlier: Element): boolean =>
  (earlier.compareDocumentPosition(later) & Node.DOCUMENT_POSITION_FOLLOWING) !== 0;

function putInOrder(list: Element): void {
  const cells = [...list.children].sort((a, b) => (indexes.get(a) ?? 0) - (indexes.get(b) ?? 0));
  // A moved element loses focus, so the others are placed around the one that has it.
  const focused = cells.findIndex(cell => cell.contains(document.activeElement));
  const fixed = focused >= 0 ? focused : Math.floor(cells.length / 2);
  cells.slice(fixed).reduce((above, cell) => {
    if (!follows(cell, above)) above.after(cell);
    return cell;
  });
  cells.slice(0, fixed + 1).reduceRight((below, cell) => {
    if (!follows(below, cell)) below.before(cell);
    return cell;
  });
}

export function useReadingOrder(cell: RefObject<Element | null>, index: number): void {
  useLayoutEffect(() => {
    const element = cell.current;
    const list = element?.parentElement;
    if (!list) return;
    indexes.set(element, index);
    unsorted.add(list);
    // Once every cell has noted its index. Only a keyboard in the list can't wait for the paint.
    const soon = list.contains(document.activeElement) ? queueMicrotask : setTimeout;
    soon(() => element.isConnected && unsorted.delete(list) && putInOrder(list));
  }, [cell, index]);
}

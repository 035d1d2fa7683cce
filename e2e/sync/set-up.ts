// What the sync tests share: timers that move only when told to, and a small photo.
import sharp from 'sharp';

/** Only the retry timers are held back. The server's own scheduling runs as usual. */
export function holdTimers(): void {
  jest.useFakeTimers({
    doNotFake: [
      'Date',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
    ],
  });
}

export const smallJpeg = (): Promise<Buffer> =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();

/** Lets work that is under way go on until the condition holds. Jest's time limit bounds it. */
export async function until(condition: () => unknown): Promise<void> {
  while (!condition()) await new Promise(resolve => setImmediate(resolve));
}

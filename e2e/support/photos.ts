// Sample photos, added as a person picks them from the library.
import type { Locator } from '@playwright/test';
import sharp from 'sharp';

export const SAMPLE_WIDTH = 320;

export async function addPhotos(
  addButton: Locator,
  count: number,
  format: 'jpeg' | 'png' = 'jpeg'
): Promise<void> {
  const files = Array.from({ length: count }, async (_, n) => {
    const background = `hsl(${n * 60}, 60%, 45%)`;
    const image = sharp({ create: { width: SAMPLE_WIDTH, height: 240, channels: 3, background } });
    const buffer = await image.toFormat(format).toBuffer();
    return { name: `${n}.${format}`, mimeType: `image/${format}`, buffer };
  });
  const [chooser] = await Promise.all([
    addButton.page().waitForEvent('filechooser'),
    addButton.click(),
  ]);
  await chooser.setFiles(await Promise.all(files));
}

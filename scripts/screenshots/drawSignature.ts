import type { Page } from 'playwright-core';

const POINT_COUNT = 40;

/** Draws a looping line across the signature pad with the pointer. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByLabel('Signature pad');
  await pad.hover();
  const box = await pad.boundingBox();
  if (!box) throw new Error('The signature pad is not visible');
  for (let index = 0; index <= POINT_COUNT; index++) {
    const progress = index / POINT_COUNT;
    const angle = progress * 7 * Math.PI;
    const x = 0.18 + 0.62 * progress + 0.07 * Math.cos(angle);
    const y = 0.52 + (0.3 - 0.22 * progress) * Math.sin(angle);
    await page.mouse.move(box.x + x * box.width, box.y + y * box.height);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

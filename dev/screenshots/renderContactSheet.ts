import type { Browser } from 'playwright-core';
import type { Shot } from './captureScene';

/** Returns a PNG of `shots` side by side, each `shotWidth` points wide under its name. */
export async function renderContactSheet(
  browser: Browser,
  shots: Shot[],
  shotWidth: number,
): Promise<Buffer> {
  const figures = shots.map(
    ({ name, png }) =>
      `<figure><figcaption>${name}</figcaption><img src="data:image/png;base64,${png.toString('base64')}"></figure>`,
  );
  const page = await browser.newPage({ deviceScaleFactor: 1.2 });
  await page.setContent(`
    <!doctype html>
    <style>
      body { display: flex; gap: 12px; width: max-content; margin: 0; padding: 12px; background: #8a857c }
      figure { width: ${shotWidth}px; margin: 0 }
      figcaption { overflow: hidden; font: 12px/22px sans-serif; white-space: nowrap }
      img { display: block; width: 100%; border-radius: 20px }
    </style>
    ${figures.join('')}`);
  const png = await page.locator('body').screenshot();
  await page.close();
  return png;
}

import type { Page } from 'playwright-core';
import { createTranslator } from '../e2e/createTranslator';
import type { AppOptions, Preview } from '../e2e/preview';
import type { Scene } from './scene';

export interface Shot {
  name: string;
  png: Buffer;
}

const STABILITY_INTERVAL_MS = 200;
const MAX_ATTEMPT_COUNT = 8;

/** Takes screenshots until two in a row are equal, so that transitions have ended. */
async function takeStableScreenshot(page: Page): Promise<Buffer> {
  await page.evaluate(() => document.fonts.ready);
  let png = await page.screenshot();
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    const previousPng = png;
    png = await page.screenshot();
    if (png.equals(previousPng)) break;
  }
  return png;
}

/** Runs `scene`. After an error, the last shot is named `FAILED` and shows where it stopped. */
export async function captureScene(
  preview: Preview,
  scene: Scene,
  options: AppOptions,
): Promise<{ shots: Shot[]; error?: unknown }> {
  const page = await preview.openApp({ ...options, notebook: scene.notebook, query: scene.query });
  const shots: Shot[] = [];
  const addShot = async (name: string): Promise<void> => {
    shots.push({ name, png: await takeStableScreenshot(page) });
  };

  try {
    const t = createTranslator(options.language ?? 'en');
    await scene.open(page, t, (name) => addShot(`${scene.name}-${name}`));
    if (shots.length === 0) await addShot(scene.name);
    await preview.closeApp(page);
    return { shots };
  } catch (error) {
    if (!page.isClosed()) await addShot(`${scene.name}-FAILED`);
    await page.close();
    return { shots, error };
  }
}

import { after, afterEach } from 'node:test';
import type { Page } from 'playwright-core';
import { type AppOptions, type Preview, startPreview } from './preview';

const previewPromise: Promise<Preview> = startPreview();
const openPages: Page[] = [];

afterEach(async () => {
  const preview = await previewPromise;
  await Promise.all(openPages.splice(0).map((page) => preview.closeApp(page)));
});

after(async () => {
  const preview = await previewPromise;
  await preview.close();
});

/**
 * Opens the app for the current test, on a phone-sized touch screen with empty storage. The page
 * closes after the test, and an uncaught error in it fails the test.
 */
export async function openApp(options?: AppOptions): Promise<Page> {
  const preview = await previewPromise;
  const page = await preview.openApp(options);
  openPages.push(page);
  return page;
}

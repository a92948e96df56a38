import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';

import { openTab, tap } from './steps';
import { getCenter, type Point } from './touch';

const CAMERA_ANIMATION_MS = 500;

/** The sharp layer of the canvas. The coarse one beneath it holds the same elements. */
export function getScene(page: Page): Locator {
  return page.locator('[role=img] > div:first-child > div:last-child > svg').last();
}

export function getSceneText(page: Page, text: string): Locator {
  return getScene(page).getByText(text, { exact: true });
}

export function getDisc(page: Page, name: string): Locator {
  return getSceneText(page, name).locator('..').locator('circle').last();
}

export function getNodeCenter(page: Page, name: string): Promise<Point> {
  return getCenter(getDisc(page, name));
}

export async function tapAt(page: Page, { x, y }: Point): Promise<void> {
  await page.touchscreen.tap(x, y);
}

export async function waitForCamera(page: Page): Promise<void> {
  await page.waitForTimeout(CAMERA_ANIMATION_MS);
}

export async function openDiagram(page: Page, t: TFunction, name: RegExp): Promise<void> {
  await openTab(page, t, 'Diagrams');
  await tap(page, name);
  await getScene(page).waitFor();
  await waitForCamera(page);
}

export async function dismissHint(page: Page, t: TFunction): Promise<void> {
  await tap(page, t('diagrams.hintDismiss'));
  await waitForCamera(page);
}

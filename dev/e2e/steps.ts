import type { TFunction } from 'i18next';
import type { Locator, Page } from 'playwright-core';

import type { TabParamList } from '@/lib/navigation/routes';

type Role = Parameters<Page['getByRole']>[0];

/**
 * The app ignores touches for a moment after a sheet closes. Playwright would retry a click
 * meanwhile, and each retry scrolls views that a finger cannot scroll, such as a diagram's canvas.
 */
export async function waitUntilTappable(control: Locator): Promise<void> {
  await control.waitFor();
  await control.page().getByTestId('tap-guard').waitFor({ state: 'detached' });
}

/** Taps the first visible control whose accessible name is `name`, or matches it if a RegExp. */
export async function tap(page: Page, name: string | RegExp, role: Role = 'button'): Promise<void> {
  const control = page.getByRole(role, { name, exact: true }).first();
  await waitUntilTappable(control);
  await control.click();
}

export async function openTab(page: Page, t: TFunction, tab: keyof TabParamList): Promise<void> {
  await tap(page, t(`common.tabs.${tab}`), 'tab');
}

export async function goBack(page: Page, t: TFunction, screenCount = 1): Promise<void> {
  for (let count = 0; count < screenCount; count++) await tap(page, t('common.back'));
}

/** Returns the text of the first button whose name contains `name`, or matches it if a RegExp. */
export function readRowText(page: Page, name: string | RegExp): Promise<string> {
  return page.getByRole('button', { name }).first().innerText();
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  const input = page.getByRole('textbox', { name: label, exact: true }).last();
  await input.fill(text);
  await input.blur();
}

export async function searchFor(page: Page, text: string): Promise<void> {
  await page.getByRole('searchbox').fill(text);
}

/** Scrolls whatever is under the centre of the screen. */
export async function scrollBy(page: Page, distance: number): Promise<void> {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await page.mouse.move(width / 2, height / 2);
  await page.mouse.wheel(0, distance);
}

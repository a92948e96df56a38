import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { fillField, searchFor, tap } from './steps';

/** Saves the open editor, and waits for the record's detail screen. */
export async function saveRecord(page: Page, t: TFunction): Promise<void> {
  await tap(page, t('common.save'));
  await page.getByRole('button', { name: t('common.edit'), exact: true }).waitFor();
}

/** Saves the open sheet, and waits until it has closed. */
export async function saveSheet(page: Page, t: TFunction): Promise<void> {
  await tap(page, t('common.save'));
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** Fetches for the open editor, and applies the default rows of the match named `matchName`. */
export async function fetchAndApply(page: Page, t: TFunction, matchName: string): Promise<void> {
  await tap(page, t('fetch.action'));
  await tap(page, new RegExp(matchName));
  await tap(page, new RegExp(`^${t('fetch.apply', { counts: '.+' })}$`));
}

/** Picks a stored warlord in the open picker. `name` must match one warlord with known years. */
export async function pickWarlord(page: Page, name: string): Promise<void> {
  await searchFor(page, name);
  // The list recycles its rows, so a tap before the search has run could hit another warlord.
  const rows = page.getByRole('dialog').getByRole('button', { name: /\d{4}/ });
  await rows.nth(1).waitFor({ state: 'hidden' });
  await rows.filter({ hasText: name }).click();
}

/** Creates a record named `name` in the open picker. */
export async function createInPicker(page: Page, t: TFunction, name: string): Promise<void> {
  await searchFor(page, name);
  await tap(page, t('common.addNamed', { name }));
}

/** Adds a side with one new warlord to the open battle editor. `number` starts at 1. */
export async function addSide(
  page: Page,
  t: TFunction,
  { number, label, warlordName }: { number: number; label: string; warlordName: string },
): Promise<void> {
  await tap(page, t('battles.addSide'));
  await fillField(page, t('battles.sideLabel', { number }), label);
  await page
    .getByRole('button', { name: t('editor.addWarlords') })
    .nth(number - 1)
    .click();
  await createInPicker(page, t, warlordName);
  await tap(page, t('records.pickerConfirm', { count: 1 }));
}

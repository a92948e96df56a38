import type { TFunction } from 'i18next';
import { readFile } from 'node:fs/promises';
import type { Page } from 'playwright-core';

import { tap } from './steps';

/** Taps the button whose name starts with `label`; a caption may follow. */
export async function tapRow(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: label }).first().click();
}

export async function openBackupScreen(page: Page, t: TFunction): Promise<void> {
  await tap(page, t('settings.title'));
  await tapRow(page, t('backup.settingsRow'));
}

/** Saves the backup that is ready, and returns its bytes. */
export async function saveBackup(page: Page, t: TFunction): Promise<Buffer> {
  await page.getByText(t('backup.export.ready')).waitFor({ timeout: 120_000 });
  const download = page.waitForEvent('download');
  await tap(page, t('backup.export.saveToDirectory'));
  return readFile(await (await download).path());
}

export async function pickBackup(page: Page, t: TFunction, buffer: Buffer): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, t('backup.import.action'));
  await (await chooser).setFiles({ name: 'backup.zip', mimeType: 'application/zip', buffer });
}

import assert from 'node:assert/strict';
import { test } from 'node:test';

import { openBackupScreen, pickBackup, saveBackup, tapRow } from './backupSteps';
import { createTranslator } from './createTranslator';
import { openApp } from './openApp';
import { tap } from './steps';

const t = createTranslator('en');

async function exportSample() {
  const page = await openApp({ notebook: 'sample' });
  await openBackupScreen(page, t);
  await tap(page, t('backup.export.action'));
  return saveBackup(page, t);
}

async function importIntoEmptyApp(archive) {
  const page = await openApp();
  await openBackupScreen(page, t);
  await pickBackup(page, t, archive);
  await tap(page, t('backup.import.confirm.merge'));
  await page.getByText(t('backup.import.done')).waitFor();
  return page;
}

test('a backup moves the whole notebook to another phone', async () => {
  const archive = await exportSample();
  const page = await importIntoEmptyApp(archive);
  await page.reload();
  await openBackupScreen(page, t);
  await pickBackup(page, t, archive);
  await tap(page, t('backup.import.modes.replace'), 'radio');

  assert.ok(await page.getByText(t('backup.import.noChanges')).isVisible());
});

test('the restore point of an import brings the earlier notebook back', async () => {
  const page = await importIntoEmptyApp(await exportSample());
  await tap(page, t('settings.title'));
  await tapRow(page, t('backup.restore.title'));
  await tapRow(page, t('backup.restore.reasons.import'));
  await tap(page, t('backup.restore.confirm'));

  await page.getByText(t('warlords.emptyTitle')).waitFor();
  assert.equal(await page.getByText('織田信長').count(), 0);
});

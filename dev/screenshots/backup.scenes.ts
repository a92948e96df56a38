import type { Page } from 'playwright-core';

import { openBackupScreen, pickBackup, saveBackup, tapRow } from '../e2e/backupSteps';
import { fillField, tap } from '../e2e/steps';
import type { Scene } from './scene';

function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).first().waitFor();
}

export const scenes: Scene[] = [
  {
    name: 'backup',
    notebook: 'sample',
    async open(page, t, capture) {
      await openBackupScreen(page, t);
      await capture('screen');
      await tap(page, t('backup.export.action'));
      await waitForText(page, t('backup.export.ready'));
      await capture('ready');
      await tap(page, t('backup.export.share'));
      await capture('shared');
      await tap(page, t('backup.export.confirmNo'));
      const archive = await saveBackup(page, t);
      await tap(page, t('common.back'));
      await tap(page, t('common.back'));

      await tap(page, /明智光秀/);
      await tap(page, t('common.edit'));
      await fillField(page, t('records.memo'), '…');
      await tap(page, t('common.save'));
      await tap(page, t('common.back'));
      await tap(page, /織田信長/);
      await tap(page, t('common.edit'));
      await page
        .getByRole('button', { name: t('common.delete') })
        .last()
        .click();
      await page
        .getByRole('dialog')
        .getByRole('button', { name: t('common.delete') })
        .click();
      await waitForText(page, t('common.undo'));
      await capture('undo');

      await openBackupScreen(page, t);
      await page.getByText(t('common.undo'), { exact: true }).waitFor({ state: 'hidden' });
      await pickBackup(page, t, archive.subarray(0, 1000));
      await waitForText(page, t('backup.import.failed'));
      await capture('refused');
      await tap(page, t('common.cancel'));
      await pickBackup(page, t, archive);
      await waitForText(page, t('backup.import.previewTitle'));
      await capture('merge');
      await tap(page, t('backup.import.modes.replace'), 'radio');
      await capture('replace');
    },
  },
  {
    name: 'backup-progress',
    notebook: 'large',
    query: { size: '3000' },
    async open(page, t) {
      await openBackupScreen(page, t);
      // Slows the export, which waits for a timer between its steps.
      await page.evaluate(() => {
        const { setTimeout } = window;
        Object.assign(window, {
          setTimeout: (handler: () => void, delayMs = 3000) => setTimeout(handler, delayMs),
        });
      });
      await tap(page, t('backup.export.action'));
      await page.getByText(/[1-9]\d*%/).waitFor();
    },
  },
  {
    name: 'data',
    notebook: 'sample',
    query: { restorePoints: 'sample' },
    async open(page, t, capture) {
      await tap(page, t('settings.title'));
      await page.getByText(t('backup.deleteAll.action')).scrollIntoViewIfNeeded();
      await capture('settings');
      await tap(page, t('backup.deleteAll.action'));
      await capture('delete-all');
      await tap(page, t('common.cancel'));
      await tapRow(page, t('backup.restore.title'));
      await waitForText(page, t('backup.restore.reasons.daily'));
      await capture('restore-points');
      await tapRow(page, t('backup.restore.reasons.daily'));
      await capture('restore');
    },
  },
  {
    name: 'no-restore-points',
    async open(page, t) {
      await tap(page, t('settings.title'));
      await tapRow(page, t('backup.restore.title'));
      await waitForText(page, t('backup.restore.emptyTitle'));
    },
  },
  {
    name: 'damaged',
    notebook: 'sample',
    query: { database: 'damaged', restorePoints: 'sample' },
    async open(page, t, capture) {
      await page.getByRole('button', { name: t('backup.restore.title') }).waitFor();
      await capture('screen');
      await tap(page, t('backup.restore.title'));
      await capture('restore-points');
    },
  },
  {
    name: 'newer',
    query: { database: 'newer' },
    open: (page, t) => waitForText(page, t('backup.recovery.newerTitle')),
  },
];

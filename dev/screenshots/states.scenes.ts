import type { Page } from 'playwright-core';

import { fillField, openTab, tap } from '../e2e/steps';
import type { Scene } from './scene';

/** The browser's SQLite runs in a worker. From now on, each request to it fails or never ends. */
async function breakDatabase(page: Page, fault: 'error' | 'hang'): Promise<void> {
  await page.getByText('明智光秀').first().waitFor({ state: 'attached' });
  await page.evaluate((shouldThrow) => {
    Worker.prototype.postMessage = () => {
      if (shouldThrow) throw new Error('Injected database error');
    };
  }, fault === 'error');
}

export const scenes: Scene[] = [
  {
    name: 'skeleton',
    notebook: 'sample',
    async open(page, t, capture) {
      await breakDatabase(page, 'hang');
      await tap(page, /明智光秀/);
      await page.getByLabel(t('common.loading')).waitFor();
      await capture('detail');
      await tap(page, t('common.back'));
      await openTab(page, t, 'Places');
      await page.getByLabel(t('common.loading')).last().waitFor();
      await capture('list');
    },
  },
  {
    name: 'load-error',
    notebook: 'sample',
    async open(page, t) {
      await breakDatabase(page, 'error');
      await openTab(page, t, 'Places');
      await page.getByText(t('common.loadErrorTitle')).waitFor();
    },
  },
  {
    name: 'save-error',
    notebook: 'sample',
    async open(page, t) {
      await tap(page, /明智光秀/);
      await tap(page, t('common.edit'));
      await fillField(page, t('warlords.clan'), '土岐氏');
      await breakDatabase(page, 'error');
      await tap(page, t('common.save'));
      await page.getByText(t('editor.saveError')).waitFor();
    },
  },
  {
    name: 'deleted',
    notebook: 'sample',
    async open(page, t) {
      await tap(page, /明智光秀/);
      await tap(page, /本能寺の変/);
      await tap(page, /明智光秀/);
      await tap(page, t('common.edit'));
      await tap(page, t('editor.deleteActions.warlord'));
      await tap(page, t('common.delete'));
      await page.getByText(t('common.undo')).waitFor();
      await tap(page, t('common.back'));
      await page.getByText(t('common.deletedTitle')).waitFor();
    },
  },
  {
    name: 'crash',
    notebook: 'sample',
    async open(page, t) {
      await page.getByText('明智光秀').waitFor();
      // The journal formats dates while it renders.
      await page.evaluate(() => Object.assign(Intl, { DateTimeFormat: undefined }));
      await openTab(page, t, 'Journal');
      await page.getByText(t('common.crashTitle')).waitFor();
    },
  },
  {
    name: 'filtered',
    notebook: 'sample',
    async open(page, t, capture) {
      await openTab(page, t, 'Journal');
      await tap(page, t('journal.segments.works'), 'radio');
      await capture('works');
      await tap(page, t('journal.segments.entries'), 'radio');
      await tap(page, t('records.journalTypes.viewing'));
      await tap(page, t('tags.filterByTag'));
      await capture('tag-picker');
      await page.getByRole('dialog').getByText(/^#/).first().click();
      await page.getByText(t('common.noFilterResultsTitle')).waitFor();
      await capture('no-results');
    },
  },
];

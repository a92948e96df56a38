import { openTab, scrollBy, tap } from '../e2e/steps';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'records',
    query: { notebook: 'long' },
    async open(page, t, capture) {
      await page
        .getByText(/^従三位/)
        .first()
        .waitFor();
      await capture('list');
      await tap(page, /従三位/);
      await page.getByRole('button', { name: t('common.edit') }).waitFor();
      await capture('warlord');
      await scrollBy(page, 3000);
      await capture('warlord-end');
      await tap(page, t('common.edit'));
      await scrollBy(page, 500);
      await capture('editor');
      await tap(page, t('common.cancel'));
      await tap(page, /の戦い/);
      await scrollBy(page, 200);
      await capture('battle');
      await tap(page, t('common.back'));
      await tap(page, t('common.back'));
      await openTab(page, t, 'Timeline');
      await capture('timeline');
      await tap(page, t('timeline.views.lifespans'), 'radio');
      await capture('lifespans');
    },
  },
];

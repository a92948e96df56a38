import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { fillField, openTab, scrollBy, searchFor, tap } from '../e2e/steps';
import type { Scene } from './scene';

async function openSheet(page: Page, t: TFunction, name: string): Promise<void> {
  await tap(page, t('common.add'));
  await fillField(page, t('records.name'), name);
  await tap(page, t('fetch.action'));
}

async function pickMatch(page: Page, t: TFunction, name: RegExp): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name }).first().click();
  await page.getByText(t('fetch.notSavedYet')).waitFor();
}

async function applyReview(page: Page): Promise<void> {
  await page.getByRole('dialog').getByRole('button').last().click();
}

export const scenes: Scene[] = [
  {
    name: 'warlord',
    async open(page, t, capture) {
      await tap(page, t('common.add'));
      await fillField(page, `${t('warlords.died')}: ${t('editor.date.year')}`, '1500');
      await tap(page, t('fetch.action'));
      await capture('empty-query');
      await searchFor(page, '坂本龍馬');
      await page.getByText(t('fetch.noMatch')).waitFor();
      await capture('no-match');
      await searchFor(page, '武田');
      await page.getByText('武田信玄').waitFor();
      await capture('matches');
      await pickMatch(page, t, /武田信玄/);
      await capture('review');
      await tap(page, t('fetch.details', { name: '武田信虎' }));
      await scrollBy(page, 450);
      await capture('review-links');
      await applyReview(page);
      await capture('applied');
    },
  },
  {
    name: 'battle',
    notebook: 'sample',
    async open(page, t, capture) {
      await openTab(page, t, 'Places');
      await tap(page, t('records.kinds.battle'), 'radio');
      await openSheet(page, t, 'Sekigahara');
      await pickMatch(page, t, /関ヶ原の戦い/);
      await capture('review');
      await scrollBy(page, 560);
      await capture('sides');
      await scrollBy(page, 5000);
      await capture('sources');
      await applyReview(page);
      await scrollBy(page, 500);
      await capture('applied');
    },
  },
  {
    name: 'castle',
    async open(page, t, capture) {
      await openTab(page, t, 'Places');
      await openSheet(page, t, '岐阜城');
      await pickMatch(page, t, /岐阜城/);
      await capture('review');
      await applyReview(page);
      await capture('applied');
    },
  },
  {
    name: 'event',
    async open(page, t, capture) {
      await openTab(page, t, 'Places');
      await tap(page, t('records.kinds.event'), 'radio');
      await tap(page, t('common.add'));
      await fillField(page, t('records.title'), '本能寺');
      await tap(page, t('fetch.action'));
      await pickMatch(page, t, /本能寺の変/);
      await capture('review');
      await applyReview(page);
      await capture('applied');
    },
  },
  {
    name: 'work',
    async open(page, t, capture) {
      await openTab(page, t, 'Journal');
      await tap(page, t('journal.browseWorks'));
      await tap(page, t('common.add'));
      await fillField(page, t('records.title'), '真田丸');
      await tap(page, t('fetch.action'));
      await pickMatch(page, t, /真田丸/);
      await capture('review');
      await applyReview(page);
      await tap(page, t('fetch.action'));
      await pickMatch(page, t, /真田丸/);
      await capture('up-to-date');
    },
  },
  {
    name: 'offline',
    query: { fetch: 'offline' },
    open: (page, t) => openSheet(page, t, '武田信玄'),
  },
  {
    name: 'timeout',
    query: { fetch: 'slow' },
    async open(page, t) {
      await openSheet(page, t, '織田信長');
      await page.getByText(t('fetch.timeout')).waitFor();
    },
  },
  {
    name: 'error',
    query: { fetch: 'error' },
    async open(page, t) {
      await openSheet(page, t, '武田信玄');
      await page.getByText(t('fetch.failure')).waitFor();
    },
  },
];

import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';

import { fillField, openTab, scrollBy, searchFor, tap } from '../e2e/steps';
import type { Scene } from './scene';

async function pickFromLibrary(page: Page, t: TFunction): Promise<void> {
  await openTab(page, t, 'Journal');
  await tap(page, t('common.add'));
  await tap(page, t('journal.photos.sources.library'));
}

export const scenes: Scene[] = [
  {
    name: 'browse',
    notebook: 'sample',
    async open(page, t, capture) {
      await openTab(page, t, 'Journal');
      await page.getByText(/Azuchi|大手道/).waitFor();
      await capture('list');
      await scrollBy(page, 560);
      await capture('list-scrolled');
      await searchFor(page, t('common.add') === 'Add' ? 'buddha' : '石仏');
      await capture('search');
      await tap(page, /Azuchi|大手道/);
      await capture('detail');
      await tap(page, t('journal.photos.position', { number: 1, total: 4 }));
      await capture('viewer');
      await tap(page, t('common.close'));
      await tap(page, /^安土城 /);
      await capture('castle');
      await tap(page, /織田信長/);
      await page
        .getByRole('button', { name: t('journal.logActions.reading') })
        .scrollIntoViewIfNeeded();
      await scrollBy(page, 2000);
      await capture('warlord');
    },
  },
  {
    name: 'edit',
    query: { pickedPhotos: '12' },
    async open(page, t, capture) {
      await openTab(page, t, 'Journal');
      await page.getByText(t('journal.emptyTitle')).waitFor();
      await capture('empty');
      await tap(page, t('common.add'));
      await capture('new');
      await fillField(page, t('records.title'), '松本城と北アルプス');
      await tap(page, t('journal.photos.sources.library'));
      await page.getByText(t('journal.photos.overLimit', { count: 2 })).waitFor();
      await capture('over-limit');
      await tap(page, t('journal.photos.position', { number: 3, total: 10 }));
      await capture('photo-actions');
      await tap(page, t('journal.photos.makeCover'));
      await scrollBy(page, 2000);
      await capture('end');
      await tap(page, t('common.save'));
      await page.getByRole('button', { name: t('common.edit') }).waitFor();
      await capture('ten-photos');
    },
  },
  {
    name: 'copying',
    query: { pickedPhotos: '5', photos: 'slow' },
    async open(page, t) {
      await pickFromLibrary(page, t);
      await page.getByText(t('journal.photos.copying', { number: 3, total: 5 })).waitFor();
    },
  },
  {
    name: 'disk-full',
    query: { pickedPhotos: '5', photos: 'diskFull' },
    async open(page, t) {
      await pickFromLibrary(page, t);
      await page.getByText(t('journal.photos.diskFull', { count: 3 })).waitFor();
    },
  },
  {
    name: 'denied',
    query: { photos: 'denied' },
    async open(page, t) {
      await pickFromLibrary(page, t);
      await page.getByText(t('journal.photos.deniedMessage')).waitFor();
    },
  },
  {
    name: 'missing-photo',
    notebook: 'large',
    query: { size: '50', photosPerEntry: '3' },
    async open(page, t) {
      await openTab(page, t, 'Journal');
      await tap(page, /を歩く/);
      await page.getByText(t('journal.photos.missing')).waitFor();
    },
  },
];

import { openTab, scrollBy, searchFor, tap } from '../e2e/steps';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'timeline',
    notebook: 'sample',
    async open(page, t, capture) {
      await openTab(page, t, 'Timeline');
      await capture('start');
      await tap(page, t('timeline.histogram'), 'slider');
      await capture('jumped');
      await tap(page, t('timeline.views.lifespans'), 'radio');
      await capture('lifespans');
      await tap(page, t('search.title'));
      await searchFor(page, '岐阜');
      await capture('search');
    },
  },
  {
    name: 'settings',
    notebook: 'sample',
    async open(page, t, capture) {
      await tap(page, t('settings.title'));
      await capture('main');
      await tap(page, t('settings.about.title'));
      await capture('about');
      await scrollBy(page, 3000);
      await capture('credits');
      await tap(page, t('common.back'));
      await tap(page, t('tags.title'));
      await tap(page, new RegExp(t('tags.actions', { name: '.+' })));
      await capture('tag-actions');
      await tap(page, t('common.rename'));
      await capture('tag-rename');
      await tap(page, t('common.close'));
      await tap(page, /^#/);
      await capture('tag-records');
    },
  },
];

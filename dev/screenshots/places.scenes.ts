import { openTab, scrollBy, searchFor, tap } from '../e2e/steps';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'castles',
    notebook: 'sample',
    async open(page, t, capture) {
      await openTab(page, t, 'Places');
      await capture('list');
      await tap(page, new RegExp(`^${t('castles.lists.top')}`));
      await scrollBy(page, 2200);
      await capture('checklist');
      await searchFor(page, '浜松');
      await capture('checklist-no-results');
      await tap(page, t('common.back'));
      await searchFor(page, '稲葉山');
      await tap(page, /岐阜城/);
      await capture('detail');
      await tap(page, t('common.edit'));
      await capture('editor');
      await tap(page, /^斎藤道三 /);
      await scrollBy(page, 450);
      await capture('editor-lords');
      await scrollBy(page, 2000);
      await capture('editor-end');
      await tap(page, t('castles.addLord'));
      await capture('picker');
    },
  },
  {
    name: 'battles',
    notebook: 'sample',
    async open(page, t, capture) {
      await openTab(page, t, 'Places');
      await tap(page, t('records.kinds.battle'), 'radio');
      await page.getByText('桶狭間の戦い').waitFor();
      await capture('list');
      await searchFor(page, '関ケ原');
      await tap(page, /関ヶ原の戦い/);
      await capture('detail');
      await tap(page, t('common.edit'));
      await capture('editor');
      await tap(page, /^小早川秀秋 /);
      await scrollBy(page, 250);
      await capture('editor-sides');
      await tap(page, t('editor.addWarlords'));
      await tap(page, /明智光秀/, 'checkbox');
      await searchFor(page, '黒田長政');
      await capture('picker');
      await searchFor(page, '織田');
      await page.getByText('織田信秀').last().waitFor();
      await capture('picker-matches');
    },
  },
  {
    name: 'events',
    notebook: 'sample',
    async open(page, t, capture) {
      await openTab(page, t, 'Places');
      await tap(page, t('records.kinds.event'), 'radio');
      await capture('list');
      await tap(page, /本能寺の変/);
      await capture('detail');
      await tap(page, t('common.edit'));
      await capture('editor');
    },
  },
  {
    name: 'works',
    notebook: 'sample',
    async open(page, t, capture) {
      await tap(page, t('search.title'));
      await searchFor(page, '真田丸');
      await tap(page, /真田丸/);
      await capture('detail');
      await tap(page, t('common.edit'));
      await scrollBy(page, 200);
      await capture('editor');
    },
  },
];

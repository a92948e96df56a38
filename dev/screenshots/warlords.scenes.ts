import { fillField, scrollBy, searchFor, tap } from '../e2e/steps';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'browse',
    notebook: 'sample',
    async open(page, t, capture) {
      await page.getByText('明智光秀').waitFor();
      await capture('list');
      await tap(page, t('warlords.sortBy.date'));
      await capture('by-birth');
      await searchFor(page, '伊達政宗');
      await capture('no-results');
      await searchFor(page, 'kippoushi');
      await capture('alias-match');
      await tap(page, /織田信長/);
      await capture('detail');
      for (const step of [1, 2, 3]) {
        await scrollBy(page, 680);
        await capture(`detail-${step}`);
      }
      await tap(page, new RegExp(t('common.seeAll', { count: 0 }).slice(0, 5)));
      await capture('life');
    },
  },
  {
    name: 'edit',
    notebook: 'sample',
    async open(page, t, capture) {
      const yearLabel = t('editor.date.year');
      await tap(page, t('common.add'));
      await capture('new');
      await fillField(page, t('records.name'), '武田信玄');
      await fillField(page, `${t('warlords.born')}: ${yearLabel}`, '大永元年11月3日');
      await fillField(page, `${t('warlords.died')}: ${yearLabel}`, '1500');
      await capture('error');
      await tap(page, t('warlords.addAlias'));
      await fillField(page, t('warlords.aliasName'), '勝千代');
      await scrollBy(page, 500);
      await capture('alias');
      await tap(page, t('tags.addTag'));
      await searchFor(page, '甲斐');
      await capture('tags');
      await tap(page, t('common.done'));
      await tap(page, t('common.cancel'));
      await capture('discard');
      await page.reload();
      await page.getByText(t('editor.draftTitle')).waitFor();
      await capture('draft');
      await tap(page, t('editor.discardDraft'));
      await tap(page, /織田信長/);
      await tap(page, t('common.edit'));
      await tap(page, t('editor.deleteActions.warlord'));
      await capture('delete');
      await tap(page, t('common.delete'));
      await page.getByText(t('common.undo')).waitFor();
      await capture('deleted');
    },
  },
];

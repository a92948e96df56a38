import { openTab, tap } from '../e2e/steps';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'tabs',
    async open(page, t, capture) {
      await page.getByText(t('warlords.emptyTitle')).waitFor();
      await capture('warlords');
      await openTab(page, t, 'Places');
      for (const kind of ['castle', 'battle', 'event'] as const) {
        await tap(page, t(`records.kinds.${kind}`), 'radio');
        await capture(kind);
      }
      await openTab(page, t, 'Timeline');
      await capture('timeline');
      await tap(page, t('common.add'));
      await capture('timeline-add');
      await tap(page, t('common.close'));
      await tap(page, t('search.title'));
      await capture('search');
      await tap(page, t('common.back'));
      await tap(page, t('settings.title'));
      await tap(page, t('tags.title'));
      await capture('tags');
    },
  },
];

import type { Translation } from './messages';

export const en = {
  emptyTitle: 'History unrolls here',
  emptyMessage: 'Every birth, death, battle and event that you date takes its place in order.',
  addTitle: 'Add to the timeline',
  views: { events: 'Chronicle', lifespans: 'Lifespans' },
  filters: { battle: 'Battles', event: 'Events', life: 'Lives', journalEntry: 'Journal' },
  filterByWarlord: 'Filter by warlord',
  birth: 'Birth of {{name}}',
  death: 'Death of {{name}}',
  histogram: 'Jump to a year',
  lifespansEmptyTitle: 'See who lived when',
  lifespansEmptyMessage: 'Give your warlords birth and death years to compare them on one axis.',
};

export const ja: Translation<typeof en> = {
  emptyTitle: 'ここに年表ができます',
  emptyMessage: '武将の生没、合戦、出来事に年を入れると、時代順に並びます。',
  addTitle: '年表に追加',
  views: { events: '年代順', lifespans: '生没年グラフ' },
  filters: { battle: '合戦', event: '出来事', life: '生没', journalEntry: '記録' },
  filterByWarlord: '武将で絞り込む',
  birth: '{{name}} 誕生',
  death: '{{name}} 没',
  histogram: '年代へ移動',
  lifespansEmptyTitle: '同じ時代を生きた人々',
  lifespansEmptyMessage: '武将に生没年を入れると、ひとつの軸の上で見比べられます。',
};

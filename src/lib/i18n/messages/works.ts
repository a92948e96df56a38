import type { Translation } from './messages';

export const en = {
  emptyTitle: 'Your shelf is waiting',
  emptyMessage: 'Keep the novels, dramas and films you love, with the warlords who appear in them.',
  type: 'Type',
  creator: 'Creator',
  year: 'Year',
  isbn: 'ISBN',
  rating: 'Rating',
  impressions: 'Impressions',
  impressionsPlaceholder: 'What stayed with you?',
  characters: 'Characters',
  actorName: 'Actor',
  addActor: 'Add the actor',
};

export const ja: Translation<typeof en> = {
  emptyTitle: '心に残る作品の本棚',
  emptyMessage: '小説やドラマ、映画の感想を、登場する武将と一緒に残せます。',
  type: '種類',
  creator: '作者・制作',
  year: '発表年',
  isbn: 'ISBN',
  rating: '評価',
  impressions: '感想',
  impressionsPlaceholder: '心に残ったこと',
  characters: '登場人物',
  actorName: '演者',
  addActor: '演者を入力',
};

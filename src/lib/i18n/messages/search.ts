import type { Translation } from './messages';

export const en = {
  title: 'Search everything',
  placeholder: 'Names, notes, journal…',
  promptTitle: 'Search your whole notebook',
  promptMessage: 'Names and readings, and every summary, memo, impression and journal entry.',
};

export const ja: Translation<typeof en> = {
  title: 'すべてから検索',
  placeholder: '名前・メモ・記録など',
  promptTitle: 'ノート全体から探す',
  promptMessage: '名前やよみのほか、概要、メモ、感想、記録の本文も検索できます。',
};

import type { Translation } from './messages';

export const en = {
  emptyTitle: 'What changed the age?',
  emptyMessage: 'Keep the edicts, betrayals and councils that turned history.',
  kind: 'Kind',
  summaryPlaceholder: 'What happened?',
  people: 'Warlords involved',
};

export const ja: Translation<typeof en> = {
  emptyTitle: '時代を動かした出来事',
  emptyMessage: '政策や事件を、関わった武将と一緒に記録できます。',
  kind: '種類',
  summaryPlaceholder: '何が起きた？',
  people: '関わった武将',
};

import * as backup from './messages/backup';
import * as battles from './messages/battles';
import * as castles from './messages/castles';
import * as common from './messages/common';
import * as diagrams from './messages/diagrams';
import * as editor from './messages/editor';
import * as events from './messages/events';
import * as fetch from './messages/fetch';
import * as journal from './messages/journal';
import * as records from './messages/records';
import * as search from './messages/search';
import * as settings from './messages/settings';
import * as tags from './messages/tags';
import * as timeline from './messages/timeline';
import * as validation from './messages/validation';
import * as warlords from './messages/warlords';
import * as works from './messages/works';

const en = {
  backup: backup.en,
  battles: battles.en,
  castles: castles.en,
  common: common.en,
  diagrams: diagrams.en,
  editor: editor.en,
  events: events.en,
  fetch: fetch.en,
  journal: journal.en,
  records: records.en,
  search: search.en,
  settings: settings.en,
  tags: tags.en,
  timeline: timeline.en,
  validation: validation.en,
  warlords: warlords.en,
  works: works.en,
};

const ja = {
  backup: backup.ja,
  battles: battles.ja,
  castles: castles.ja,
  common: common.ja,
  diagrams: diagrams.ja,
  editor: editor.ja,
  events: events.ja,
  fetch: fetch.ja,
  journal: journal.ja,
  records: records.ja,
  search: search.ja,
  settings: settings.ja,
  tags: tags.ja,
  timeline: timeline.ja,
  validation: validation.ja,
  warlords: warlords.ja,
  works: works.ja,
};

export const resources = { en: { translation: en }, ja: { translation: ja } };

export type Language = keyof typeof resources;

import type { TFunction } from 'i18next';

const ARTICLE_PREFIX = 'jawiki:';
const URL_HOST = /^url:https?:\/\/(?:www\.)?([^/]+)/;

const DATA_SET_KEYS = [
  'jmnedict',
  'kyoto-corpus',
  'mozc-jawiki',
  'taiga-list',
  'top200-castles',
  'wikidata',
] as const;

function getSourceName(source: string, t: TFunction): string {
  const key = DATA_SET_KEYS.find((candidate) => candidate === source);
  return key ? t(`fetch.dataSets.${key}`) : (URL_HOST.exec(source)?.[1] ?? source);
}

/** Names an entry's sources: Wikipedia with its articles, then data sets and web sites. */
export function describeSources(sources: string[], t: TFunction): string {
  const separator = t('common.listSeparator');
  const isArticle = (source: string): boolean => source.startsWith(ARTICLE_PREFIX);
  const titles = sources.filter(isArticle).map((source) => source.slice(ARTICLE_PREFIX.length));
  const names = sources.flatMap((source) => (isArticle(source) ? [] : getSourceName(source, t)));
  if (titles.length > 0) names.unshift(t('fetch.wikipedia', { titles: titles.join(separator) }));
  return [...new Set(names)].join(separator);
}

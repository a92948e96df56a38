/** What the bundled data is used for, its source as the authors name it, and its licence. */
export const CREDITS = [
  ['facts', 'Japanese Wikipedia contributors', 'CC BY-SA 3.0'],
  ['facts', 'Wikidata contributors', 'CC0'],
  [
    'facts',
    'Japanese-English Bilingual Corpus of Wikipedia’s Kyoto Articles, NICT',
    'CC BY-SA 3.0',
  ],
  [
    'readings',
    'ENAMDICT/JMnedict, Electronic Dictionary Research and Development Group',
    'CC BY-SA 3.0',
  ],
  ['readings', 'mozcdic-ut-jawiki, utuhiro78', 'CC BY-SA'],
  ['castles', 'RikiKozu; Japanese Wikipedia and Wikidata contributors', 'CC BY-SA 4.0, CC0'],
  ['dramas', '大河巡礼, midoriit; 大河配役LOD; DBpedia Japanese', 'CC BY-SA 4.0'],
  ['eras', 'manakai/data-locale, Wakaba', 'CC0'],
  ['calendar', 'ya-wareki-js, © 2026 Tatsuki Sugiura', 'BSD 2-Clause'],
  ['kanji', 'SKK-JISYO.itaiji, SKK Development Team', 'Public domain'],
  ['typeface', 'Zen Old Mincho, the Zen Old Mincho Project Authors', 'SIL Open Font License 1.1'],
  ['icons', 'Lucide, Lucide contributors', 'ISC'],
] as const;

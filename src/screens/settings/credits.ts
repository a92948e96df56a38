/** The sources of the bundled data, as their authors name them, with their licences. */
export const CREDITS: [source: string, licence: string][] = [
  ['Japanese Wikipedia contributors', 'CC BY-SA 4.0'],
  ['Wikidata contributors', 'CC0'],
  ['Japanese-English Bilingual Corpus of Wikipedia’s Kyoto Articles, NICT', 'CC BY-SA 3.0'],
  ['ENAMDICT/JMnedict, Electronic Dictionary Research and Development Group', 'CC BY-SA 3.0'],
  ['mozcdic-ut-jawiki, utuhiro78', 'CC BY-SA'],
  ['Top 100 castle lists, compiled by RikiKozu from Wikipedia and Wikidata', 'CC BY-SA 4.0'],
  ['大河巡礼, midoriit; 大河配役LOD; DBpedia Japanese', 'CC BY-SA 4.0'],
  ['Era names: manakai/data-locale, Wakaba', 'CC0'],
  ['Lunisolar calendar: ya-wareki-js, © 2026 Tatsuki Sugiura', 'BSD 2-Clause'],
  ['Kanji variants: SKK-JISYO.itaiji, SKK Development Team', 'Public domain'],
  ['Zen Old Mincho, the Zen Old Mincho Project Authors', 'SIL Open Font License 1.1'],
  ['Lucide icons, Lucide contributors', 'ISC'],
];

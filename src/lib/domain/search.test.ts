import {
  buildExcerpt,
  buildTextSearchKey,
  findMatchRanges,
  matchesSearchTerms,
  parseSearchQuery,
} from './search';

// Texts and queries are separated by "|".
const NAME_MATCHES = [
  [
    '織田信長|おだ のぶなが',
    '信長|のぶなが|ﾉﾌﾞﾅｶﾞ|ノブナガ|nobunaga|Nobunaga Oda|ＯＤＡ|odanobunaga',
  ],
  [
    '織田信長|おだ のぶなが',
    '信長　織田|織田・信長|「信長」|おだのぶなが|のぶn|のぶｎ|織田のぶなが',
  ],
  [
    '北条氏康|ほうじょう うじやす',
    'Hojo|Hōjō|Houjou|Hôjô|Hoojoo|Hohjoh|Hōzyō|houjyou|ほーじょー|北條',
  ],
  ['ほうじょううじやす', 'Hojo Ujiyasu|hojoujiyasu|houjouujiyasu|uziyasu'],
  ['いのうえ', 'inoue|ue|Inouye'],
  ['おおとも そうりん', 'Otomo|Ōtomo Sōrin|Ohtomo|ootomo'],
  ['ほんま', 'honma|homma|honnma'],
  ['なんぶ', 'nanbu|Nambu'],
  ['けんしん', 'kenshin|kensin|kennsinn'],
  ['つちや', 'tsuchiya|tutiya|tuchiya'],
  ['ちょうそかべ', 'Chōsokabe|tyousokabe|cyousokabe'],
  ['あづち', 'azuchi|aduti|Adzuchi|あずち'],
  ['ふじわら', 'fujiwara|huziwara|hudiwara'],
  ['えっちゅう', 'Etchū|ecchuu|ettyuu'],
  ['くろだ かんべえ', 'Kanbē|Kanbei|Kambee|kanbe'],
  ['Kuroda Kanbē', 'Kanbei|かんべえ'],
  ['はっとり', 'hattori'],
  ['いえやす', 'Ieyasu|Iyeyasu'],
  ['けんにょ', "kennyo|ken'nyo|kennnyo"],
  ['しんえもん', "Shin'emon|shin’emon|shin-emon|shinemon|shinnemon"],
  ['ルイス・フロイス', 'furoisu|るいすふろいす'],
  ['斎藤道三', '齋藤|斉藤'],
  ['高橋|山崎|吉川', '髙橋|山﨑|𠮷川'],
  ['葛\u{e0100}西', '葛西'],
  ['佐々成政', '佐佐成政|佐々'],
  ['龍造寺|島津|渡辺', '竜造寺|嶋津|渡邊|渡邉'],
  ['関ヶ原の戦い', '関ケ原|関が原|関ガ原|關ヶ原|関ｹ原|ヶ原|関ヶ原の戦い|関ケ原ノ戦'],
  ['関ケ原', '関ヶ原|関が原'],
  ['一ノ谷', '一の谷|一之谷|一乃谷'],
  ['山中鹿之介', '鹿ノ介|鹿の介|之介'],
  ['Kichihoshi', 'Kichi|きちほうし|キチホシ'],
  ['Hōjō Ujiyasu', 'hojo|houjou|ujiyasu|ほうじょう|うじやす|ほうじょううじやす'],
  ['Otomo Sorin', 'おおとも|そうりん'],
  ['Battle of Honnō-ji', 'battle|honnoji|Honnou ji|ほんのうじ'],
  ["Ken'yo", 'kenyo'],
  ['日本100名城', '１００名城'],
  ['NHK大河', 'nhk大河'],
];

const NAME_MISMATCHES = [
  ['とくがわ いえやす', 'お|とくかわ|oda|ch'],
  ['かとう', 'がとう|gato'],
  ['おだ|のぶなが', 'おだのぶ|odanobu'],
  ['織田信長', '信玄|織田 秀吉|信之'],
  ['上杉謙信の城', '信之助'],
  ['さいとう', 'sato'],
  ['ほまれ', 'honma|hon'],
  ['たけだ', 'kei'],
  ['タケ丸', 'たが'],
  ['のぶなが', '之'],
];

function expandCases(rows) {
  return rows.flatMap(([texts, queries]) => queries.split('|').map((query) => [query, texts]));
}

function matchesName(query, texts) {
  return matchesSearchTerms(texts.split('|'), parseSearchQuery(query));
}

function matchesProse(query, text) {
  return parseSearchQuery(query).every((term) => buildTextSearchKey([text]).includes(term));
}

function listPrefixes(query) {
  return Array.from(query, (_, index) => [...query].slice(0, index + 1).join(''));
}

describe('name search', () => {
  it.each(expandCases(NAME_MATCHES))('"%s" and its prefixes find %s', (query, texts) => {
    // Half-width kana take two characters, and the first alone is another, unvoiced kana.
    const prefixes = listPrefixes(query).filter((prefix) => query[prefix.length] !== 'ﾞ');
    expect(prefixes.filter((prefix) => !matchesName(prefix, texts))).toEqual([]);
  });

  it.each(expandCases(NAME_MISMATCHES))('"%s" does not find %s', (query, texts) => {
    expect(matchesName(query, texts)).toBe(false);
  });

  it('reads a leading ケ before a kanji as the particle', () => {
    expect(matchesName('ケ原', '関ヶ原')).toBe(true);
  });

  it.each(['', ' \u3000', '・'])('gives no terms for "%s"', (query) => {
    expect(parseSearchQuery(query)).toEqual([]);
  });
});

describe('prose search', () => {
  const prose =
    'A meeting at Honnō-ji, and anti-Uesugi combat reading.\n齋藤氏と一之谷で、関ケ原の話。';

  it.each(['meeting', 'combat', 'reading', 'Honnouji', 'uesugi', '斎藤', '一ノ谷', '関ヶ原の話'])(
    'finds "%s" and its prefixes',
    (query) => {
      expect(listPrefixes(query).filter((prefix) => !matchesProse(prefix, prose))).toEqual([]);
    },
  );

  it.each(['tingat', 'tode', 'うえすぎ'])('does not find "%s"', (query) => {
    expect(matchesProse(query, prose)).toBe(false);
  });

  it('stores a repeated word once', () => {
    expect(buildTextSearchKey(['castle '.repeat(1000)])).toBe('castle');
  });
});

describe('findMatchRanges', () => {
  it.each([
    ['織田信長と信長', '信長', ['信長', '信長']],
    ['𠮷川と齋藤', '斎藤 吉川', ['𠮷川', '齋藤']],
    ['ｵﾀﾞ ﾉﾌﾞﾅｶﾞ', 'のぶなが', ['ﾉﾌﾞﾅｶﾞ']],
    ['織田 信長', '織田信長', ['織田 信長']],
    ['一之谷の戦い', '一ノ谷', ['一之谷']],
    ['The Hōjō clan', 'houjou', ['Hōjō']],
    ['The Houjou clan', 'hojo', ['Houjou']],
    ['At Honnō-ji.', 'honnoji', ['Honnō-ji']],
    ['Nobunaga', 'nobu buna', ['Nobuna']],
    ['おだ のぶなが', 'nobunaga', ['のぶなが']],
    ['ほうじょう うじやす', 'hojo', ['ほうじょう']],
    ['$5 (a+b)', '$5', ['$5']],
    ['織田信長', '秀吉', []],
  ])('in "%s", "%s" marks %j', (text, query, expected) => {
    const ranges = findMatchRanges(text, parseSearchQuery(query));
    expect(ranges.map(({ start, end }) => text.slice(start, end))).toEqual(expected);
  });
});

describe('buildExcerpt', () => {
  it('returns a short text whole, on one line', () => {
    expect(buildExcerpt('安土城を\n訪ねた', ['安土'])).toBe('安土城を 訪ねた');
  });

  it('cuts a long text around the first match', () => {
    const text = `${'山'.repeat(5000)}信長${'川'.repeat(5000)}`;
    expect(buildExcerpt(text, ['信長'])).toBe(`…${'山'.repeat(20)}信長${'川'.repeat(58)}…`);
  });

  it('cuts between Latin words', () => {
    const text = `${'castles '.repeat(50)}Nobunaga ${'battles '.repeat(50)}`;
    expect(buildExcerpt(text, ['nobunaga'])).toMatch(/^…(castles )+Nobunaga( battles)+…$/);
  });

  it('keeps surrogate pairs whole', () => {
    const text = `${'𠮷'.repeat(100)}の信長の${'𠮷'.repeat(100)}`;
    expect(buildExcerpt(text, ['信長'])).toMatch(/^…𠮷+の信長の𠮷+…$/u);
  });

  it('returns null without a match', () => {
    expect(buildExcerpt('信長の城', parseSearchQuery('no'))).toBeNull();
  });
});

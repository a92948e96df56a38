import fc from 'fast-check';

import { EARLY_ERAS, PROCLAIMED_ERAS } from './date/eraTable';
import { formatEraDate, formatHistDate } from './formatHistDate';
import { findHistDateError, getDefaultCalendar } from './histDate';
import { parseHistDate } from './parseHistDate';

const SEED = { seed: 1582, numRuns: 1000 };

function createDate(year, month?, day?, overrides = {}) {
  const calendar = getDefaultCalendar(year);
  return { year, month, day, isLeapMonth: false, approx: false, calendar, ...overrides };
}

const WESTERN = { calendar: 'western' };
const LEAP = { isLeapMonth: true };

const SPELLINGS = [
  [
    createDate(1582),
    `1582|１５８２| 1582 |1582年|1,582|一五八二年|千五百八十二年|西暦1582年|AD 1582|A.D. 1582|1582 CE
    |天正10年|天正十年|天正拾年|天正一〇年|天正 10|天正10年（1582年）|1582年（天正10年）|天正10（1582）年
    |1582（天正10）年|1582年 天正10年|天正10年/1582年|天正10年、1582年|天正十年壬午|天正十壬午年|Tenshō 10
    |Tensho 10|TENSHOU 10|Tenshô 10|Tenshoh 10|Tensyo 10|Tenshō 10 (1582)|1582 (Tenshō 10)
    |10th year of Tenshō|the tenth year of the Tenshō era|Tenshō era, year 10|てんしょう10年
    |テンショウ10年|天正（てんしょう）10年|1582[1]|1582年[注釈 2]|1582¹|\u200b15\u00ad82\ufeff|(1582)|1582.
    |Year 10 of Tenshō|1582C.E.|1582-00-00|1582年某月
    |1582年夏|summer 1582|d. 1582|1582年没|「天正10年」|天正10年（1582年）に`,
  ],
  [
    createDate(1582, 6, 2),
    `1582/6/2|1582-06-02|1582.6.2|1582. 6. 2.|1582 6 2|15820602|１５８２／６／２|1582−6−2|1582ー6ー2
    |1582–06–02|1582年6月2日|1582年 6月 2日|一五八二・六・二|旧暦1582年6月2日|1582年6月2日（旧暦）
    |天正10年6月2日|天正十年六月二日|天正十年水無月二日|天正10.6.2|天正10/6/2|天正十年壬午六月二日
    |天正壬午十年六月二日|天正十年午六月二日|天正10(1582)年6月2日|天正10年（1582年）6月2日
    |天正10年（西暦1582年）6月2日|1582年（天正10年）6月2日|天正10年6月2日（1582年6月21日）
    |天正10年6月2日（ユリウス暦1582年6月21日）|天正10年6月2日（1582年6月21日、グレゴリオ暦7月1日）
    |天正10年6月2日〈1582年6月21日〉|1582年6月21日（天正10年6月2日）|天正10年6月2日[1][2]|天正10年6月2日未明
    |2nd day of the 6th month of Tenshō 10|the second day of the sixth month, Tenshō 10
    |Tenshō 10, 6th month, 2nd day|Tenshō 10, 2nd day of the 6th month|Tenshō 10/6/2
    |天正10年6月2日（1582年6月21日）（49歳没）|天正10年6月2日 1582年6月21日
    |天正10年6月2日午前4時|天正10年6月2日 卯の刻|天正十年六月初二日|てんしょう10ねん6がつ2にち
    |1582, month 6, day 2|1582 (Tenshō 10, 2nd day of the 6th month)|6th lunar month, 2nd day, 1582`,
  ],
  [createDate(1582, 6), '1582/6|1582-06|6/1582|1582年6月|天正10年6月上旬|6th month of 1582'],
  [
    createDate(1600, 10, 21, WESTERN),
    `21 October 1600|October 21, 1600|Oct. 21st, 1600|21st of October, 1600|21 OCT 1600|21-Oct-1600
    |21Oct1600|1600 October 21|Saturday, October 21, 1600|Sat 21 Oct 1600|21/10/1600|10/21/1600
    |21.10.1600|西暦1600年10月21日|1600年10月21日（新暦）|1600-10-21 (Gregorian)|21 October 1600 (N.S.)
    |21 October 1600 (Keichō 5)|October 21, 1600 AD|the twenty-first of October 1600
    |慶長5年（1600年10月21日）|1600年10月21日（土）|1600年10月21日 土曜日|October 21, 1600 (aged 41)`,
  ],
  [createDate(1600, 9, undefined, WESTERN), 'September 1600|Sept. 1600|early Sep 1600'],
  [createDate(1600, 9, 15), '慶長5年9月15日（1600年10月21日）|慶長五年九月十五日|Keichō 5/9/15'],
  [
    createDate(1542, 12, 26),
    `天文11年12月26日（1543年1月31日）|天文11年（1543年）12月26日|天文十一年十二月廿六日
    |天文十一年師走二十六日|1543年1月31日（旧暦12月26日）|Tembun 11/12/26|Tenmon 11.12.26`,
  ],
  [createDate(1543, 1, 31, WESTERN), '1543年（天文11年）1月31日|1543-01-31'],
  [
    createDate(1585, 8, 2, LEAP),
    `天正十三年閏八月二日|天正13年壬8月2日|天正十三年後八月二日|1585/閏8/2|1585年うるう8月2日
    |2nd day of the intercalary 8th month of Tenshō 13|1585, leap month 8, day 2`,
  ],
  [createDate(1582, 1, 1), '天正十年正月朔日|天正十年正月元日|天正十年元旦|天正10年1月1日'],
  [createDate(1582, 6, 30), '天正十年六月卅日|天正十年六月丗日'],
  [createDate(1582, 5, 29), '天正十年五月晦日|天正10年5月末日'],
  [
    createDate(1573),
    '天正元年|天正1年|天正元（1573）年|Tenshō 1|Tenshō gannen|first year of Tenshō',
  ],
  [createDate(1560), '永禄3年|永祿三年|Eiroku 3'],
  [createDate(1572), '元亀3年|元龜參年'],
  [createDate(1616), '元和2年|元和貳年|Genna 2|Gen’na 2|Genwa 2'],
  [createDate(1556), 'Kōji 2|こうじ2年'],
  [createDate(1860), '万延元年|萬延元年|Man-en 1'],
  [createDate(1945, 8, 31), '昭和20年8月31日|S20.8.31|㍼20年8月31日|1945-08-31'],
  [
    createDate(1528, undefined, undefined, { approx: true }),
    `c. 1528|c.1528|c1528|ca. 1528|circa 1528|about 1528|1528?|1528 (?)|~1528|1528年頃|1528頃
    |1528年ごろ|約1528年|1528年前後|1528年？|享禄元年（1528年）頃|1528年（推定）`,
  ],
  [createDate(1573, 4, undefined, { eraText: '天正元年' }), '天正元年4月'],
  [createDate(1573, 4), '元亀4年4月'],
  [
    createDate(1573, undefined, undefined, { eraText: '元亀4年' }),
    '元亀4年|元亀4年（天正元年）|1573年（元亀4年・天正元年）',
  ],
  [createDate(1221, undefined, undefined, { eraText: '承久3年' }), '承久3年|Jōkyū 3'],
  [createDate(1382, undefined, undefined, { eraText: '弘和2年' }), 'Kōwa 2 (1382)'],
  [createDate(15), '15|15年'],
];

const REFUSALS = {
  empty: '|\u3000|\u200b',
  tooLong: '1'.repeat(100_000),
  unrecognizedFormat: 'unknown|不詳|?|織田信長|1582/6/2/3|1582x|()',
  missingYear: '6月2日|June 2|6/2|天正|Tenshō',
  incompleteYear: '10年6月2日|6/2/82|21 June 82|15??|158?',
  ambiguousDayMonthOrder: '6/2/1582|02.06.1582',
  dateRange: `1534–1582|1578-80|1582/83|1534年〜1582年|1534年 - 1582年|1582 or 1583|1580s|1580年代
    |16th century|天正年間|天正6年〜8年|天正6-8年|1582年6月2日-13日|1582年6月2-13日|2–13 June 1582
    |June 2–13, 1582|June–July 1582|before 1582|1582年以降|1582 (1590)|1534–|天正6年、天正8年
    |天正10年（慶長5年）|1550–1|〜1582
    |1582年6月2日、1582年6月13日`,
  unknownEra: '天王10年|Tenshu 10',
  ambiguousEra: 'Kōwa 2|こうわ2年',
  eraYearOutOfRange: '天正21年|天正0年|元亀5年|Tenshō 25|昭和65年',
  eraYearMismatch: `天正10年（1583年）|天正10年（1583年）6月2日|1600 (Tenshō 10)
    |天正10年6月2日（1600年10月21日）`,
  yearOutOfRange: '0|2101|99999|-5|660 BC|紀元前660年',
  monthOutOfRange: '1582/13/2|1582年0月',
  dayOutOfRange: '1582/6/32|1582年6月0日',
  dayWithoutMonth: '1582年2日',
  leapInWesternCalendar: '西暦1585年閏8月2日',
  leapMonthNotInYear: '天正10年閏6月2日',
  dayNotInWesternMonth: '30 February 1600|29 Feb 1700|1582/6/31',
  dayNotInLunisolarMonth: '天正10年7月31日',
};

function splitTexts(texts) {
  return texts.split(/(?:\n +)?\|/);
}

describe('parseHistDate', () => {
  it.each(SPELLINGS.flatMap(([date, texts]) => splitTexts(texts).map((text) => [text, date])))(
    'reads "%s"',
    (text, date) => {
      expect(parseHistDate(text)).toEqual({ success: true, date });
    },
  );

  it.each(
    Object.entries(REFUSALS).flatMap(([errorCode, texts]) =>
      splitTexts(texts).map((text) => ({ text, errorCode })),
    ),
  )('refuses with $errorCode (%#)', ({ text, errorCode }) => {
    expect({ text, ...parseHistDate(text) }).toEqual({ text, success: false, errorCode });
  });
});

it.each(['name', 'kana'])('reads the first year of every era by its %s', (field) => {
  const misreadEras = [...EARLY_ERAS, ...PROCLAIMED_ERAS].filter(
    (era) => parseHistDate(`${era[field]}元年（${era.firstYear}年）`).date?.year !== era.firstYear,
  );
  expect(misreadEras).toEqual([]);
});

describe('parseHistDate properties', () => {
  const validDate = fc
    .record({
      year: fc.integer({ min: 100, max: 2100 }),
      month: fc.option(fc.integer({ min: 1, max: 12 }), { nil: undefined }),
      day: fc.option(fc.integer({ min: 1, max: 31 }), { nil: undefined }),
      isLeapMonth: fc.boolean(),
      approx: fc.boolean(),
      calendar: fc.constantFrom('japanese', 'western'),
    })
    .map((date) => (date.month ? date : { ...date, calendar: getDefaultCalendar(date.year) }))
    .filter((date) => findHistDateError(date) === null);

  it.each(['en', 'ja'])('reads back every date formatted in %s', (language) => {
    const property = fc.property(validDate, (date) => {
      expect(parseHistDate(formatHistDate(date, language))).toEqual({ success: true, date });
    });
    fc.assert(property, SEED);
  });

  it('reads back every era date', () => {
    const eraDate = validDate
      .filter(({ year, calendar }) => year >= 1394 && calendar === getDefaultCalendar(year))
      .map((date) => ({ ...date, approx: false }));
    const property = fc.property(eraDate, (date) => {
      expect(parseHistDate(formatEraDate(date))).toEqual({ success: true, date });
    });
    fc.assert(property, SEED);
  });

  it('neither throws nor returns an invalid date for any text', () => {
    const token = fc.constantFrom(
      ...'天正 1582 6 31 0 年 月 日 閏 元 十 晦日 ( ) / - . ? June month day of constructor'.split(
        ' ',
      ),
      ' ',
    );
    const text = fc.oneof(fc.string({ unit: token }), fc.string({ unit: 'binary' }));
    const property = fc.property(text, (input) => {
      const result = parseHistDate(input);
      return !result.success || findHistDateError(result.date) === null;
    });
    fc.assert(property, SEED);
  });
});

import type { Alias, Warlord } from '@/lib/domain/records/warlord';

import { buildAlias, buildDate, buildRecord } from '../buildRecords';

/** Returns the English or the Japanese text, whichever the sample's reader uses. */
export type Localize = (en: string, ja: string) => string;

const LIVES: [name: string, kana: string, clan: string, birth: string, death: string][] = [
  ['織田信秀', 'おだ のぶひで', '織田氏', '1511', '1552頃'],
  ['織田信長', 'おだ のぶなが', '織田氏', '1534/5/12', '1582/6/2'],
  ['お市の方', 'おいちのかた', '織田氏', '1547頃', '1583/4/24'],
  ['浅井長政', 'あざい ながまさ', '浅井氏', '1545', '1573/9/1'],
  ['淀殿', 'よどどの', '浅井氏', '1569頃', '1615/5/8'],
  ['初', 'はつ', '浅井氏', '1570頃', '1633/8/27'],
  ['江', 'ごう', '浅井氏', '1573', '1626/9/15'],
  ['豊臣秀吉', 'とよとみ ひでよし', '豊臣氏', '1537', '1598/8/18'],
  ['豊臣秀次', 'とよとみ ひでつぐ', '豊臣氏', '1568', '1595/7/15'],
  ['豊臣秀頼', 'とよとみ ひでより', '豊臣氏', '1593/8/3', '1615/5/8'],
  ['千姫', 'せんひめ', '徳川氏', '1597/4/11', '1666/2/6'],
  ['徳川家康', 'とくがわ いえやす', '徳川氏', '1542/12/26', '1616/4/17'],
  ['徳川秀忠', 'とくがわ ひでただ', '徳川氏', '1579/4/7', '1632/1/24'],
  ['徳川家光', 'とくがわ いえみつ', '徳川氏', '1604/7/17', '1651/4/20'],
  ['明智光秀', 'あけち みつひで', '明智氏', '1528頃', '1582/6/13'],
  ['今川義元', 'いまがわ よしもと', '今川氏', '1519', '1560/5/19'],
  ['上杉謙信', 'うえすぎ けんしん', '上杉氏', '1530/1/21', '1578/3/13'],
  ['武田信玄', 'たけだ しんげん', '武田氏', '1521/11/3', '1573/4/12'],
  ['武田勝頼', 'たけだ かつより', '武田氏', '1546', '1582/3/11'],
  ['北条氏康', 'ほうじょう うじやす', '北条氏', '1515', '1571/10/3'],
  ['斎藤道三', 'さいとう どうさん', '斎藤氏', '1494頃', '1556/4/20'],
  ['真田昌幸', 'さなだ まさゆき', '真田氏', '1547', '1611/6/4'],
  ['石田三成', 'いしだ みつなり', '石田氏', '1560', '1600/10/1'],
  ['大谷吉継', 'おおたに よしつぐ', '大谷氏', '1565頃', '1600/9/15'],
  ['小早川秀秋', 'こばやかわ ひであき', '小早川氏', '1582', '1602/10/18'],
  ['福島正則', 'ふくしま まさのり', '福島氏', '1561', '1624/7/13'],
  ['井伊直政', 'いい なおまさ', '井伊氏', '1561/2/19', '1602/2/1'],
];

const ALIASES: Record<string, Alias[]> = {
  織田信長: [
    buildAlias('吉法師', { type: 'childhood', kana: 'きっぽうし' }),
    buildAlias('三郎', { type: 'common', kana: 'さぶろう' }),
    buildAlias('信長', { kana: 'のぶなが', fromYear: 1546 }),
  ],
  豊臣秀吉: [
    buildAlias('木下秀吉', { kana: 'きのした ひでよし', fromYear: 1565 }),
    buildAlias('羽柴秀吉', { kana: 'はしば ひでよし', fromYear: 1573 }),
    buildAlias('豊臣秀吉', { kana: 'とよとみ ひでよし', fromYear: 1586 }),
  ],
  武田信玄: [
    buildAlias('晴信', { kana: 'はるのぶ', fromYear: 1536 }),
    buildAlias('信玄', { type: 'other', fromYear: 1559 }),
  ],
  徳川家康: [buildAlias('竹千代', { type: 'childhood', kana: 'たけちよ' })],
};

export function createSampleWarlords(localize: Localize, unifierTagId: string): Warlord[] {
  const notes: Record<string, Partial<Warlord>> = {
    織田信長: {
      summary: localize(
        'Lord of Owari who took Kyoto in 1568 and brought central Japan under one rule.',
        '尾張から身を起こし、1568年に上洛して畿内を制した。',
      ),
      memo: localize(
        'Compare the novel with the chronicle on the move to Gifu.',
        '岐阜への移転は、小説と『信長公記』を読み比べたい。',
      ),
      tagIds: [unifierTagId],
    },
    豊臣秀吉: { tagIds: [unifierTagId] },
    徳川家康: { tagIds: [unifierTagId] },
  };
  return LIVES.map(([name, kana, clan, birth, death]) =>
    buildRecord('warlord', name, {
      kana,
      clan,
      birthDate: buildDate(birth),
      deathDate: buildDate(death),
      aliases: ALIASES[name] ?? [],
      ...notes[name],
    }),
  );
}

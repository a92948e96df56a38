import type { Battle, BattleSide } from '@/lib/domain/records/battle';
import type { Castle, CastleLord } from '@/lib/domain/records/castle';
import type { HistoricalEvent } from '@/lib/domain/records/event';

import { buildDate, buildRecord } from '../buildRecords';
import type { Localize } from './sampleWarlords';

function buildLord(warlordId: string, fromYear: number, toYear: number): CastleLord {
  return { id: `lord:${warlordId}:${fromYear}`, warlordId, fromYear, toYear };
}

export function createSampleCastles(localize: Localize): Castle[] {
  const buildCastle = (
    name: string,
    kana: string,
    location: string,
    topCastleNumber: number,
    fields: Partial<Castle>,
  ): Castle => buildRecord('castle', name, { kana, location, topCastleNumber, ...fields });
  return [
    buildCastle('安土城', 'あづちじょう', '滋賀県近江八幡市', 51, {
      lat: 35.156,
      lng: 136.139,
      lords: [buildLord('織田信長', 1576, 1582)],
    }),
    buildCastle('岐阜城', 'ぎふじょう', '岐阜県岐阜市', 39, {
      formerNames: ['稲葉山城'],
      lat: 35.434,
      lng: 136.782,
      summary: localize(
        'A mountain castle above the Nagara River.',
        '長良川を見下ろす金華山の山城。',
      ),
      lords: [buildLord('織田信長', 1567, 1576), buildLord('斎藤道三', 1539, 1554)],
    }),
    buildCastle('上田城', 'うえだじょう', '長野県上田市', 27, {
      lords: [buildLord('真田昌幸', 1583, 1600)],
    }),
    buildCastle('犬山城', 'いぬやまじょう', '愛知県犬山市', 43, { isMarkedVisited: true }),
    buildCastle('小谷城', 'おだにじょう', '滋賀県長浜市', 49, {
      isOnWishList: true,
      lords: [buildLord('浅井長政', 1560, 1573)],
    }),
    buildCastle('春日山城', 'かすがやまじょう', '新潟県上越市', 32, {
      isOnWishList: true,
      lords: [buildLord('上杉謙信', 1548, 1578)],
    }),
    buildCastle('浜松城', 'はままつじょう', '静岡県浜松市', 148, {
      isMarkedVisited: true,
      lords: [buildLord('徳川家康', 1570, 1586)],
    }),
  ];
}

export function createSampleBattles(localize: Localize): Battle[] {
  const buildBattle = (
    name: string,
    kana: string,
    date: string,
    place: string,
    armies: Record<string, string[]>,
    fields: Partial<Battle> = {},
  ): Battle => {
    const sides = Object.entries(armies).map(([label, warlordIds], sideIndex): BattleSide => ({
      id: `${name}:${sideIndex}`,
      label,
      participants: warlordIds.map((warlordId, index) => ({
        id: `${name}:${warlordId}`,
        warlordId,
        role: index === 0 ? localize('Commander', '大将') : '',
        defectedToSideId: warlordId === '小早川秀秋' ? `${name}:0` : null,
      })),
    }));
    return buildRecord('battle', name, { kana, date: buildDate(date), place, sides, ...fields });
  };
  const oda = localize('Oda side', '織田軍');
  const tokugawa = localize('Tokugawa side', '徳川軍');
  return [
    buildBattle('桶狭間の戦い', 'おけはざまのたたかい', '1560/5/19', '尾張国', {
      [oda]: ['織田信長'],
      [localize('Imagawa side', '今川軍')]: ['今川義元', '徳川家康'],
    }),
    buildBattle(
      '小谷城の戦い',
      'おだにじょうのたたかい',
      '1573/8/8',
      '近江国',
      { [oda]: ['織田信長', '豊臣秀吉'], [localize('Azai side', '浅井軍')]: ['浅井長政'] },
      { castleId: '小谷城', endDate: buildDate('1573/9/1') },
    ),
    buildBattle('長篠の戦い', 'ながしののたたかい', '1575/5/21', '三河国', {
      [oda]: ['織田信長', '徳川家康'],
      [localize('Takeda side', '武田軍')]: ['武田勝頼'],
    }),
    buildBattle('山崎の戦い', 'やまざきのたたかい', '1582/6/13', '山城国', {
      [localize('Hashiba side', '羽柴軍')]: ['豊臣秀吉'],
      [localize('Akechi side', '明智軍')]: ['明智光秀'],
    }),
    buildBattle(
      '第一次上田合戦',
      'だいいちじうえだかっせん',
      '天正13年閏8月2日',
      '信濃国',
      { [localize('Sanada side', '真田軍')]: ['真田昌幸'], [tokugawa]: [] },
      { castleId: '上田城' },
    ),
    buildBattle(
      '関ヶ原の戦い',
      'せきがはらのたたかい',
      '1600/9/15',
      '美濃国',
      {
        [localize('Eastern Army', '東軍')]: ['徳川家康', '福島正則', '井伊直政'],
        [localize('Western Army', '西軍')]: ['石田三成', '大谷吉継', '小早川秀秋'],
      },
      { outcome: localize('The Eastern Army won within the day.', '東軍が一日で勝利した。') },
    ),
  ];
}

export function createSampleEvents(localize: Localize): HistoricalEvent[] {
  return [
    buildRecord('event', '本能寺の変', {
      kana: 'ほんのうじのへん',
      date: buildDate('1582/6/2'),
      warlordIds: ['織田信長', '明智光秀'],
      summary: localize(
        'Mitsuhide turned on Nobunaga at a temple in Kyoto.',
        '光秀が京都の本能寺に信長を襲った。',
      ),
    }),
    buildRecord('event', '刀狩令', {
      kana: 'かたながりれい',
      kind: 'policy',
      date: buildDate('1588/7/8'),
      warlordIds: ['豊臣秀吉'],
    }),
  ];
}

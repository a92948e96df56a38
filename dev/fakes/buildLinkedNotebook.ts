import { createNotebook, type Notebook } from '@/lib/domain/notebook';

import { buildPhoto } from './buildPhotos';
import {
  buildAlias,
  buildDate,
  buildIdentity,
  buildRecord,
  buildRelation,
  buildTag,
} from './buildRecords';

/** A small notebook with a row in every table. 信長 has a link of every kind. */
export function buildLinkedNotebook(): Notebook {
  const tag = buildTag('旅');
  const buildParticipant = (warlordId: string, defectedToSideId: string | null = null) =>
    ({ id: `participant:${warlordId}`, warlordId, role: '大将', defectedToSideId }) as const;
  return createNotebook({
    tags: [tag],
    warlord: [
      buildRecord('warlord', '信長', {
        kana: 'のぶなが',
        clan: '織田氏',
        birthDate: buildDate(1534),
        deathDate: buildDate('天正10年6月2日'),
        aliases: [
          buildAlias('吉法師', { type: 'childhood' }),
          buildAlias('三郎', { fromYear: 1546 }),
        ],
        memo: 'Line one\r\n"Line two" \\ 𠮷 🏯',
        tagIds: [tag.id],
        fetchedFrom: 'oda-nobunaga',
      }),
      ...['信秀', '信忠', '義元'].map((name) => buildRecord('warlord', name)),
    ],
    castle: [
      buildRecord('castle', '清洲城', {
        formerNames: ['清須城'],
        lat: 35.2164,
        lng: 136.8436,
        isOnWishList: true,
        lords: [
          { id: 'lord:1', warlordId: '信長', fromYear: 1555, toYear: 1563 },
          { id: 'lord:2', warlordId: '信忠', fromYear: null, toYear: null },
        ],
      }),
    ],
    battle: [
      buildRecord('battle', '桶狭間', {
        date: buildDate('1560年5月19日'),
        castleId: '清洲城',
        sides: [
          {
            id: 'side:oda',
            label: '織田軍',
            participants: [buildParticipant('信長', 'side:imagawa'), buildParticipant('信秀')],
          },
          { id: 'side:imagawa', label: '今川軍', participants: [buildParticipant('義元')] },
        ],
      }),
    ],
    event: [buildRecord('event', '楽市楽座', { date: buildDate('c. 1567'), warlordIds: ['信長'] })],
    work: [
      buildRecord('work', '信長公記', {
        rating: 5,
        characters: [{ warlordId: '信長', actorName: '役者' }],
      }),
    ],
    journalEntry: [
      buildRecord('journalEntry', '清洲を歩く', {
        visitDate: '2026-01-01',
        histDate: buildDate('天正13年閏8月2日'),
        photos: [buildPhoto('gate'), buildPhoto('keep')],
        links: [
          { kind: 'warlord', id: '信長' },
          { kind: 'castle', id: '清洲城' },
          { kind: 'battle', id: '桶狭間' },
          { kind: 'event', id: '楽市楽座' },
          { kind: 'work', id: '信長公記' },
        ],
        tagIds: [tag.id],
      }),
    ],
    relations: [
      buildRelation('parentChild', '信秀', '信長', { subtype: 'biological' }),
      buildRelation('parentChild', '信長', '信忠'),
      buildRelation('hostility', '信長', '義元', {
        label: '宿敵',
        periods: [{ fromYear: 1551, toYear: 1560 }],
      }),
    ],
    diagrams: [
      {
        ...buildIdentity('family'),
        name: '織田家',
        type: 'family',
        rootWarlordId: '信長',
        maxDistance: 3,
        nodes: [],
      },
      {
        ...buildIdentity('rivals'),
        name: '好敵手',
        type: 'relationship',
        rootWarlordId: null,
        maxDistance: 3,
        nodes: [
          { warlordId: '信長', x: -12.5, y: 40 },
          { warlordId: '義元', x: 160, y: 0.25 },
        ],
      },
    ],
  });
}

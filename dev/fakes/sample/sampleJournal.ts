import type { JournalEntry } from '@/lib/domain/records/journalEntry';
import type { Work } from '@/lib/domain/records/work';

import { buildDate, buildRecord } from '../buildRecords';
import type { Localize } from './sampleWarlords';

export function createSampleWorks(localize: Localize): Work[] {
  return [
    buildRecord('work', '国盗り物語', {
      kana: 'くにとりものがたり',
      creator: '司馬遼太郎',
      year: 1965,
      rating: 5,
      impressions: localize(
        'The oil seller’s rise is the best half.',
        '油売りからのし上がる前半がとにかく面白い。',
      ),
      characters: ['斎藤道三', '織田信長', '明智光秀'].map((warlordId) => ({
        warlordId,
        actorName: '',
      })),
    }),
    buildRecord('work', '真田丸', {
      kana: 'さなだまる',
      type: 'drama',
      creator: '三谷幸喜',
      year: 2016,
      rating: 4,
      characters: [
        { warlordId: '真田昌幸', actorName: '草刈正雄' },
        { warlordId: '徳川家康', actorName: '内野聖陽' },
      ],
    }),
  ];
}

export function createSampleEntries(localize: Localize, tripTagId: string): JournalEntry[] {
  return [
    buildRecord('journalEntry', localize('The great stairs of Azuchi', '安土城の大手道を登る'), {
      visitDate: '2026-11-14',
      body: localize(
        'Stone Buddhas set into the steps, and the whole plain from the top.',
        '石段に使われた石仏に驚く。天主跡からは平野が一望できた。',
      ),
      links: [
        { kind: 'castle', id: '安土城' },
        { kind: 'warlord', id: '織田信長' },
      ],
      tagIds: [tripTagId],
    }),
    buildRecord('journalEntry', localize('国盗り物語, volume 2', '国盗り物語 第二巻'), {
      type: 'reading',
      visitDate: '2026-11-03',
      body: localize('Dōsan finally takes Mino.', '道三がついに美濃を手に入れる。'),
      links: [{ kind: 'work', id: '国盗り物語' }],
    }),
    buildRecord('journalEntry', localize('Gifu by ropeway', 'ロープウェーで岐阜城へ'), {
      visitDate: '2026-10-18',
      links: [{ kind: 'castle', id: '岐阜城' }],
      tagIds: [tripTagId],
    }),
    buildRecord('journalEntry', localize('Walking Ueda Castle', '上田城を歩く'), {
      visitDate: '2026-04-05',
      histDate: buildDate('天正13年閏8月2日'),
      links: [
        { kind: 'castle', id: '上田城' },
        { kind: 'battle', id: '第一次上田合戦' },
      ],
      tagIds: [tripTagId],
    }),
    buildRecord('journalEntry', localize('Gifu on foot', '歩いて登る岐阜城'), {
      visitDate: '2025-05-03',
      links: [{ kind: 'castle', id: '岐阜城' }],
    }),
  ];
}

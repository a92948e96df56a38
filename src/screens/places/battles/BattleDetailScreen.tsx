import type { ReactNode } from 'react';

import { DetailHeader } from '@/components/detail/DetailHeader';
import { DetailLayout } from '@/components/detail/DetailLayout';
import { FactList } from '@/components/detail/FactList';
import { LinkSection } from '@/components/detail/LinkSection';
import { Prose } from '@/components/detail/Prose';
import { TagLinks } from '@/components/detail/TagLinks';
import { CreateDiagramButton } from '@/components/diagrams/CreateDiagramButton';
import { JournalSection } from '@/components/journal/JournalSection';
import { useLocalization } from '@/hooks/useLocalization';
import { useRecordDetail, type RecordDetail } from '@/hooks/useRecordDetail';
import type { Database } from '@/lib/database/driver';
import { readSummaries, readSummariesById } from '@/lib/database/repositories/records';
import { formatYear } from '@/lib/domain/formatHistDate';
import { getParticipantIds, type Battle } from '@/lib/domain/records/battle';
import type { CastleSummary, WarlordSummary } from '@/lib/domain/records/recordSummary';
import { formatDateWithEra, joinCaption } from '@/lib/i18n/describeRecord';
import type { ScreenProps } from '@/lib/navigation/routes';

import { BattleSides } from './BattleSides';

interface BattleLinks {
  warlords: Map<string, WarlordSummary>;
  castles: CastleSummary[];
}

async function readBattleLinks(database: Database, battle: Battle): Promise<BattleLinks> {
  const { castleId } = battle;
  return {
    warlords: await readSummariesById(database, 'warlord', getParticipantIds(battle)),
    castles: await readSummaries(database, castleId ? [{ kind: 'castle', id: castleId }] : []),
  };
}

function BattleContent({ record: battle, links }: RecordDetail<'battle', BattleLinks>): ReactNode {
  const { t, language } = useLocalization();
  const summary = { ...battle, kind: 'battle' as const };
  return (
    <>
      <DetailHeader
        record={summary}
        caption={joinCaption([battle.date && formatYear(battle.date, language), battle.place])}
      />
      <Prose text={battle.summary} />
      <TagLinks tagIds={battle.tagIds} />
      <FactList
        facts={[
          [t('records.date'), formatDateWithEra(battle.date, language)],
          [t('battles.endDate'), formatDateWithEra(battle.endDate, language)],
          [t('battles.outcome'), battle.outcome],
        ]}
      />
      <BattleSides battle={battle} warlords={links.warlords} />
      <CreateDiagramButton name={battle.name} warlordIds={getParticipantIds(battle)} />
      <LinkSection
        title={t('battles.castle')}
        links={links.castles.map((record) => ({ record }))}
      />
      <Prose title={t('records.memo')} text={battle.memo} />
      <JournalSection record={summary} />
    </>
  );
}

export function BattleDetailScreen({ route }: ScreenProps<'BattleDetail'>): ReactNode {
  const link = { kind: 'battle', id: route.params.id } as const;
  return (
    <DetailLayout link={link} query={useRecordDetail(link, readBattleLinks)}>
      {(detail) => <BattleContent {...detail} />}
    </DetailLayout>
  );
}

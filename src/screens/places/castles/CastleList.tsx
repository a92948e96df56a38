import { useState, type ReactNode } from 'react';

import { Chip, ChipBar } from '@/components/Chip';
import { RecordList } from '@/components/lists/RecordList';
import { RecordLinkRow } from '@/components/records/RecordLinkRow';
import { useLocalization } from '@/hooks/useLocalization';
import {
  CASTLE_FILTERS,
  createRecordListSource,
  type CastleFilter,
} from '@/lib/database/queries/recordList';
import type { CastleSummary } from '@/lib/domain/records/recordSummary';

import { CastleProgressCard } from './CastleProgressCard';
import { VisitStamp } from './VisitStamp';

function renderCastle(castle: CastleSummary, searchTerms: string[]): ReactNode {
  return (
    <RecordLinkRow
      record={castle}
      searchTerms={searchTerms}
      trailing={<VisitStamp castle={castle} />}
    />
  );
}

export function CastleList(): ReactNode {
  const { t } = useLocalization();
  const [castleFilter, setCastleFilter] = useState<CastleFilter | null>(null);
  const filters = (
    <ChipBar>
      {[null, ...CASTLE_FILTERS].map((filter) => (
        <Chip
          key={filter}
          label={filter ? t(`castles.filters.${filter}`) : t('common.all')}
          isSelected={filter === castleFilter}
          onPress={() => setCastleFilter(filter)}
        />
      ))}
    </ChipBar>
  );
  return (
    <RecordList
      kind="castle"
      createSource={(searchText) =>
        createRecordListSource({ kind: 'castle', order: 'reading', searchText, castleFilter })
      }
      renderRow={renderCastle}
      header={<CastleProgressCard />}
      filters={filters}
      onClearFilters={castleFilter ? () => setCastleFilter(null) : undefined}
      emptyState={{
        illustration: 'keep',
        title: t('castles.emptyTitle'),
        message: t('castles.emptyMessage'),
      }}
    />
  );
}

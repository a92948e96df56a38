import type { ReactNode } from 'react';

import { DecadeHeader } from '@/components/lists/DecadeHeader';
import { RecordList } from '@/components/lists/RecordList';
import { RecordLinkRow } from '@/components/records/RecordLinkRow';
import { useLocalization } from '@/hooks/useLocalization';
import type { ListSection } from '@/lib/database/queries/listSource';
import { createRecordListSource } from '@/lib/database/queries/recordList';
import type { RecordSummary } from '@/lib/domain/records/recordSummary';

function renderRecord(record: RecordSummary): ReactNode {
  return <RecordLinkRow record={record} />;
}

function renderDecade({ key }: ListSection): ReactNode {
  return <DecadeHeader sectionKey={key} />;
}

/** Battles or events, by decade. */
export function DatedRecordList({ kind }: { kind: 'battle' | 'event' }): ReactNode {
  const { t } = useLocalization();
  return (
    <RecordList
      kind={kind}
      createSource={(searchText) => createRecordListSource({ kind, order: 'date', searchText })}
      renderRow={renderRecord}
      renderSectionHeader={renderDecade}
      emptyState={{
        illustration: kind === 'battle' ? 'banners' : 'noticeBoard',
        title: t(`${kind}s.emptyTitle`),
        message: t(`${kind}s.emptyMessage`),
      }}
    />
  );
}

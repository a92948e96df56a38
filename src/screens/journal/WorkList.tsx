import type { ReactNode } from 'react';

import { RecordList } from '@/components/lists/RecordList';
import { Rating } from '@/components/records/Rating';
import { RecordLinkRow } from '@/components/records/RecordLinkRow';
import { useLocalization } from '@/hooks/useLocalization';
import { createRecordListSource } from '@/lib/database/queries/recordList';
import type { WorkSummary } from '@/lib/domain/records/recordSummary';

function renderWork(work: WorkSummary): ReactNode {
  return <RecordLinkRow record={work} trailing={work.rating && <Rating rating={work.rating} />} />;
}

/** The Works segment of the Journal tab. */
export function WorkList(): ReactNode {
  const { t } = useLocalization();
  return (
    <RecordList
      kind="work"
      createSource={(searchText) =>
        createRecordListSource({ kind: 'work', order: 'reading', searchText })
      }
      renderRow={renderWork}
      emptyState={{
        illustration: 'books',
        title: t('works.emptyTitle'),
        message: t('works.emptyMessage'),
      }}
    />
  );
}

import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { renderKindHeader } from '@/components/lists/KindHeader';
import { PagedListView } from '@/components/lists/PagedListView';
import { RecordLinkRow } from '@/components/records/RecordLinkRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useLocalization } from '@/hooks/useLocalization';
import { usePagedList } from '@/hooks/usePagedList';
import { useTags } from '@/hooks/useTags';
import { createRecordListSource } from '@/lib/database/queries/recordList';
import type { RecordSummary } from '@/lib/domain/records/recordSummary';
import type { ScreenProps } from '@/lib/navigation/routes';
import { spacing } from '@/theme';

function renderRecord(record: RecordSummary): ReactNode {
  return <RecordLinkRow record={record} />;
}

export function TagRecordsScreen({ route }: ScreenProps<'TagRecords'>): ReactNode {
  const { tagId } = route.params;
  const { t } = useLocalization();
  const { bottom } = useSafeAreaInsets();
  const tag = useTags().data?.find(({ id }) => id === tagId);
  return (
    <Screen>
      <StackHeader title={tag && `#${tag.name}`} />
      <QueryView query={usePagedList(createRecordListSource({ order: 'kind', tagId }))}>
        {(list) =>
          list.sections.length === 0 ? (
            <EmptyState
              illustration="plaques"
              title={t('tags.unusedTitle')}
              message={t('tags.unusedMessage')}
            />
          ) : (
            <PagedListView
              list={list}
              renderRow={renderRecord}
              renderSectionHeader={renderKindHeader}
              bottomPadding={bottom + spacing.lg}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

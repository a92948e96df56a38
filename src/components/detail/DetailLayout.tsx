import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import type { RecordLink } from '@/lib/domain/records/recordKind';

import { Button } from '../Button';
import { Screen, ScreenScrollView } from '../Screen';
import { StackHeader } from '../StackHeader';
import { QueryView } from '../states/QueryView';

/** The scroll offset from which the record's own heading is out of view. */
const HEADING_END_OFFSET = 72;

type DetailData = { record: { name: string } | { title: string } };

interface DetailLayoutProps<Data> {
  link: RecordLink;
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** The frame of every detail screen: Back, Edit, and the loading, error and deleted states. */
export function DetailLayout<Data extends DetailData>({
  link,
  query,
  children,
}: DetailLayoutProps<Data>): ReactNode {
  const { t } = useLocalization();
  const { openEditor } = useRecordNavigation();
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);
  const record = query.data?.record;
  const name = record && ('name' in record ? record.name : record.title);
  // Showing the name does not render the content again.
  const content = useMemo(() => query.data && children(query.data), [children, query.data]);
  const editButton = (
    <Button
      label={t('common.edit')}
      variant="plain"
      isCompact
      onPress={() => openEditor(link.kind, { id: link.id })}
    />
  );
  return (
    <Screen>
      <StackHeader
        title={isHeadingHidden ? name : undefined}
        trailing={query.data ? editButton : null}
      />
      <QueryView query={query}>
        {() => (
          <ScreenScrollView
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) =>
              setIsHeadingHidden(nativeEvent.contentOffset.y > HEADING_END_OFFSET)
            }
          >
            {content}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
}

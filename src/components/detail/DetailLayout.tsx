import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useRecordNavigation } from '@/hooks/useRecordNavigation';
import type { RecordLink } from '@/lib/domain/records/recordKind';

import { Button } from '../Button';
import { Screen, ScreenScrollView } from '../Screen';
import { StackHeader } from '../StackHeader';
import { QueryView } from '../states/QueryView';

interface DetailLayoutProps<Data> {
  link: RecordLink;
  query: UseQueryResult<Data | null>;
  children: (data: Data) => ReactNode;
}

/** The frame of every detail screen: Back, Edit, and the loading, error and deleted states. */
export function DetailLayout<Data>({ link, query, children }: DetailLayoutProps<Data>): ReactNode {
  const { t } = useLocalization();
  const { openEditor } = useRecordNavigation();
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
      <StackHeader trailing={query.data ? editButton : null} />
      <QueryView query={query}>
        {(data) => <ScreenScrollView>{children(data)}</ScreenScrollView>}
      </QueryView>
    </Screen>
  );
}

import type { ReactNode } from 'react';

import { useRecordNavigation } from '@/hooks/useRecordNavigation';

import { RecordRow, type RecordRowProps } from './RecordRow';

/** A row that opens its record. */
export function RecordLinkRow(props: RecordRowProps): ReactNode {
  const { openRecord } = useRecordNavigation();
  return <RecordRow {...props} onPress={() => openRecord(props.record)} />;
}

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LinkedRecord } from '@/hooks/editor/useLinkedRecords';
import { useLocalization } from '@/hooks/useLocalization';
import { describeRecord } from '@/lib/i18n/describeRecord';

import { Badge } from '../Badge';
import { RecordAvatar } from '../records/RecordAvatar';
import { Text } from '../Text';
import { EditableRow, type EditableRowProps } from './EditableRow';

interface LinkedRecordRowProps extends Omit<EditableRowProps, 'name' | 'summary'> {
  /** Undefined while it loads. */
  record: LinkedRecord | undefined;
  /** Replaces the record's description. */
  caption?: string;
}

/** A form's link to another record. */
export function LinkedRecordRow({ record, caption, ...props }: LinkedRecordRowProps): ReactNode {
  const localization = useLocalization();
  const captionText = record && (caption ?? describeRecord(record, localization));
  const summary = record && (
    <>
      <RecordAvatar record={record} size={34} />
      <View style={styles.texts}>
        <Text variant="name" numberOfLines={2}>
          {record.name}
        </Text>
        {captionText ? (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {captionText}
          </Text>
        ) : null}
      </View>
      {record.isNew && <Badge label={localization.t('records.newBadge')} />}
    </>
  );
  return <EditableRow {...props} name={record?.name ?? ''} summary={summary} />;
}

const styles = StyleSheet.create({ texts: { flex: 1 } });

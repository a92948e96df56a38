import Check from 'lucide-react-native/icons/check';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Folder from 'lucide-react-native/icons/folder';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import type { ExportedBackup } from '@/lib/backup/exportBackup';
import { formatByteCount } from '@/lib/i18n/formatQuantities';
import { spacing } from '@/theme';

import { joinTitles } from './describeBackup';
import { TaskSheet } from './TaskSheet';
import type { ExportFlow } from './useExportFlow';

function ReadySheet({ flow, backup }: { flow: ExportFlow; backup: ExportedBackup }): ReactNode {
  const { t } = useLocalization();
  const { paths, missingPhotoTitles } = backup;
  const count = paths.length;
  const saveButton = (
    <Button
      label={t('backup.export.saveToDirectory')}
      glyph={Folder}
      onPress={flow.saveToDirectory}
    />
  );
  const shareButtons = paths.map((path, index) => (
    <Button
      key={path}
      label={
        count > 1
          ? t('backup.export.sharePart', { number: index + 1, count })
          : t('backup.export.share')
      }
      glyph={flow.sharedPaths.includes(path) ? Check : Share}
      variant="tonal"
      onPress={() => flow.sharePart(path)}
    />
  ));
  return (
    <Sheet
      title={t('backup.export.ready')}
      onClose={flow.close}
      footer={
        <>
          {saveButton}
          {count === 1 && shareButtons}
        </>
      }
    >
      <Card style={styles.summary}>
        <Icon glyph={FileArchive} color="accent" size={32} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">
            {t('backup.recordCount', { count: backup.recordCount })}
            {t('common.listSeparator')}
            {t('backup.photoCount', { count: backup.photoCount })}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatByteCount(backup.byteCount)}
          </Text>
        </View>
      </Card>
      {missingPhotoTitles.length > 0 && (
        <Notice
          message={t('backup.export.missingPhotos', {
            count: missingPhotoTitles.length,
            titles: joinTitles(t, missingPhotoTitles),
          })}
        />
      )}
      <Text variant="callout" color="textSecondary" isCentered>
        {t('backup.export.notSavedYet')}
      </Text>
      {count > 1 && <Notice message={t('backup.export.parts', { count })} />}
      {count > 1 && shareButtons}
    </Sheet>
  );
}

export function ExportSheets({ flow }: { flow: ExportFlow }): ReactNode {
  const { t } = useLocalization();
  const { task, backup } = flow;
  const isAllShared = flow.sharedPaths.length === backup?.paths.length;
  return (
    <TaskSheet
      task={task}
      title={t('backup.export.running')}
      errorTitle={t('backup.export.failed')}
      onRetry={backup ? task.dismissError : flow.startExport}
    >
      {backup && !isAllShared && <ReadySheet flow={flow} backup={backup} />}
      {isAllShared && (
        <ConfirmSheet
          title={t('backup.export.confirmTitle')}
          message={t('backup.export.confirmMessage')}
          confirmLabel={t('backup.export.confirmYes')}
          cancelLabel={t('backup.export.confirmNo')}
          onConfirm={() => flow.confirmSharing(true)}
          onCancel={() => flow.confirmSharing(false)}
        />
      )}
    </TaskSheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1 },
});

import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import type { Progress } from '@/lib/backup/progress';
import { spacing, useColors } from '@/theme';

import { describeError, describeProgress } from './describeBackup';
import type { BackupTask } from './useBackupTask';

function ProgressView({ progress }: { progress: Progress }): ReactNode {
  const { t } = useLocalization();
  const colors = useColors();
  return (
    <View style={styles.progress}>
      <View style={styles.phase}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text aria-live="polite" style={styles.phaseText}>
          {t(`backup.phases.${progress.phase}`)}
        </Text>
      </View>
      <ProgressBar value={progress.completedCount} total={progress.totalCount} />
      <Text variant="caption" color="textSecondary" style={styles.count}>
        {/* The space keeps the line's height. */}
        {describeProgress(t, progress) || '\u00A0'}
      </Text>
    </View>
  );
}

interface TaskSheetProps {
  task: BackupTask;
  title: string;
  errorTitle: string;
  retryLabel?: string;
  onRetry: () => void;
  /** False for work that is one native call. */
  isCancellable?: boolean;
  /** Shown while the task is neither running nor failed. */
  children?: ReactNode;
}

export function TaskSheet({ task, isCancellable = true, ...props }: TaskSheetProps): ReactNode {
  const { t } = useLocalization();
  if (task.progress) {
    const cancelButton = (
      <Button label={t('common.cancel')} variant="neutral" onPress={task.cancel} />
    );
    return (
      <Sheet
        title={props.title}
        onClose={isCancellable ? task.cancel : () => undefined}
        footer={isCancellable && cancelButton}
      >
        <ProgressView progress={task.progress} />
      </Sheet>
    );
  }
  if (task.error === null) return props.children;
  return (
    <ConfirmSheet
      title={props.errorTitle}
      confirmLabel={props.retryLabel ?? t('common.retry')}
      onConfirm={props.onRetry}
      onCancel={task.dismissError}
    >
      <Notice isError message={describeError(t, task.error)} />
      <Text color="textSecondary" isCentered>
        {t('backup.errors.unchanged')}
      </Text>
    </ConfirmSheet>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md, paddingTop: spacing.sm },
  phase: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  phaseText: { flex: 1 },
  count: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});

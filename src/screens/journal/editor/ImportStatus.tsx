import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { useToast } from '@/hooks/useToast';
import { CONTROL_HEIGHT, spacing } from '@/theme';

import type { ImportProblems, ImportProgress } from './usePhotoImport';

interface ImportProgressRowProps {
  progress: ImportProgress;
  onStop: () => void;
}

export function ImportProgressRow({
  progress: { finishedCount, totalCount },
  onStop,
}: ImportProgressRowProps): ReactNode {
  const { t } = useLocalization();
  return (
    <View style={styles.row}>
      <View style={styles.progress}>
        <Text variant="callout" color="textSecondary" aria-live="polite">
          {totalCount === 0
            ? t('journal.photos.waiting')
            : t('journal.photos.copying', { number: finishedCount + 1, total: totalCount })}
        </Text>
        <ProgressBar value={finishedCount} total={totalCount} />
      </View>
      <Button label={t('journal.photos.stop')} variant="neutral" isCompact onPress={onStop} />
    </View>
  );
}

interface ImportNoticesProps {
  problems: ImportProblems;
  onRetry: () => void;
}

export function ImportNotices({ problems, onRetry }: ImportNoticesProps): ReactNode {
  const { t } = useLocalization();
  const { pickerFailure, overLimitCount = 0, unreadableCount = 0, diskFullCount = 0 } = problems;
  const showToast = useToast();
  const isIncomplete = overLimitCount + unreadableCount + diskFullCount > 0;
  // The user may have scrolled away from the notices during the import.
  useEffect(() => {
    if (isIncomplete) showToast({ message: t('journal.photos.incomplete') });
  }, [isIncomplete, showToast, t]);

  return (
    <>
      {pickerFailure && (
        <Notice
          isError
          message={t(
            pickerFailure === 'diskFull' ? 'common.diskFull' : 'journal.photos.pickerError',
          )}
        />
      )}
      {overLimitCount > 0 && (
        <Notice message={t('journal.photos.overLimit', { count: overLimitCount })} />
      )}
      {unreadableCount > 0 && (
        <Notice isError message={t('journal.photos.unreadable', { count: unreadableCount })} />
      )}
      {diskFullCount > 0 && (
        <Notice
          isError
          message={t('journal.photos.diskFull', { count: diskFullCount })}
          action={{ label: t('common.retry'), onPress: onRetry }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: CONTROL_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  progress: { flex: 1, gap: spacing.xs },
});

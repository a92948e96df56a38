import type { TFunction } from 'i18next';

import { BackupError } from '@/lib/backup/BackupError';
import type { Progress } from '@/lib/backup/progress';
import { isDiskFullError } from '@/lib/database/isDiskFullError';
import { formatByteCount } from '@/lib/i18n/formatQuantities';

const MAX_NAME_LENGTH = 120;
const MAX_TITLE_COUNT = 3;

export function describeError(t: TFunction, error: unknown): string {
  if (!(error instanceof BackupError)) {
    return t(isDiskFullError(error) ? 'common.diskFull' : 'backup.errors.unknown');
  }
  const { name = '', byteCount = 0, partNumbers = [], partCount } = error.details;
  return t(`backup.errors.${error.code}`, {
    name: name.slice(0, MAX_NAME_LENGTH),
    size: formatByteCount(byteCount),
    parts: partNumbers.join(t('common.listSeparator')),
    partCount,
  });
}

/** Returns an empty text for a phase that has nothing meaningful to count. */
export function describeProgress(t: TFunction, progress: Progress): string {
  const { phase, completedCount, totalCount } = progress;
  if (totalCount <= 1) return '';
  if (phase === 'writingArchive') {
    const [completed, total] = [completedCount, totalCount].map(formatByteCount);
    return t('backup.progressBytes', { completed, total });
  }
  if (phase === 'readingArchive' || phase === 'checkingRecords') {
    return `${Math.floor((100 * completedCount) / totalCount)}%`;
  }
  return t('backup.progressCount', { completedCount, totalCount });
}

export function joinTitles(t: TFunction, titles: string[]): string {
  const distinctTitles = [...new Set(titles)];
  const names = distinctTitles.slice(0, MAX_TITLE_COUNT).join(t('common.listSeparator'));
  const count = distinctTitles.length - MAX_TITLE_COUNT;
  return count > 0 ? t('common.andMore', { names, count }) : names;
}

import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Download from 'lucide-react-native/icons/download';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import type { Glyph } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import {
  describeRestorePoints,
  type DescribedRestorePoint,
  type RestorePointReason,
} from '@/lib/backup/restorePoints/restorePoints';
import { formatDateTime } from '@/lib/i18n/formatQuantities';

const REASON_GLYPHS: Record<RestorePointReason, Glyph> = {
  daily: CalendarDays,
  import: Download,
  restore: RotateCcw,
  migration: Smartphone,
};

/** Not cached, because restore points are also saved in the background. */
export function useRestorePoints(): UseQueryResult<DescribedRestorePoint[]> {
  const services = useServices();
  return useQuery({
    queryKey: ['restorePoints'],
    queryFn: () => describeRestorePoints(services),
    gcTime: 0,
  });
}

interface RestorePointListProps {
  points: DescribedRestorePoint[];
  onSelect: (point: DescribedRestorePoint) => void;
}

export function RestorePointList({ points, onSelect }: RestorePointListProps): ReactNode {
  const { t, language } = useLocalization();
  const describeSize = (count: number | null): string =>
    count === null ? t('backup.restore.unreadable') : t('backup.recordCount', { count });
  return (
    <Card isDivided>
      {points.map((point) => (
        <MenuRow
          key={point.fileName}
          hasChevron
          glyph={REASON_GLYPHS[point.reason]}
          label={formatDateTime(point.createdAt, language)}
          caption={`${t(`backup.restore.reasons.${point.reason}`)} · ${describeSize(point.recordCount)}`}
          onPress={() => onSelect(point)}
        />
      ))}
    </Card>
  );
}

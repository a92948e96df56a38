import { formatDateTime } from '@/lib/i18n/formatQuantities';

import { useLocalization } from './useLocalization';
import { usePreference } from './usePreference';

export function useLastExportText(): string {
  const { t, language } = useLocalization();
  const [lastExportAt] = usePreference('lastExportAt');
  if (lastExportAt === null) return t('backup.neverExported');
  return t('backup.lastExport', { date: formatDateTime(new Date(lastExportAt), language) });
}

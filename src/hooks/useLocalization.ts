import { useTranslation } from 'react-i18next';

import type { Localization } from '@/lib/i18n/describeRecord';

export function useLocalization(): Localization {
  const { t, i18n } = useTranslation();
  return { t, language: i18n.language === 'ja' ? 'ja' : 'en' };
}

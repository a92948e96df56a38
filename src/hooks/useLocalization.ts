import { createContext } from 'react';

import type { Localization } from '@/lib/i18n/describeRecord';

import { useRequiredContext } from './useRequiredContext';

/** `useTranslation` copies the i18next instance for each caller, which is too slow for list rows. */
export const LocalizationContext = createContext<Localization | null>(null);

export function useLocalization(): Localization {
  return useRequiredContext(LocalizationContext, 'LocalizationContext');
}

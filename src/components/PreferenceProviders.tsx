import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { LocalizationContext } from '@/hooks/useLocalization';
import { usePreference } from '@/hooks/usePreference';
import { useServices } from '@/hooks/useServices';
import { createI18n, resolveLanguage } from '@/lib/i18n/createI18n';
import { ColorSchemeContext } from '@/theme';

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  const { getLanguageCodes } = useServices();
  const [preference] = usePreference('language');
  const language = resolveLanguage(preference, getLanguageCodes());
  const i18n = useMemo(() => createI18n(language), [language]);
  const { t } = useTranslation(undefined, { i18n });
  const localization = useMemo(() => ({ t, language }), [t, language]);
  return <LocalizationContext value={localization}>{children}</LocalizationContext>;
}

export function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { setNativeAppearance } = useServices();
  const [appearance] = usePreference('appearance');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  useEffect(() => setNativeAppearance(appearance), [setNativeAppearance, appearance]);
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}

import { createInstance, type i18n as I18n } from 'i18next';

import type { Preferences } from '@/lib/preferences/preferences';

import { resources, type Language } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
  }
}

export function resolveLanguage(
  preference: Preferences['language'],
  deviceLanguageCodes: string[],
): Language {
  if (preference !== 'system') return preference;
  return deviceLanguageCodes.find((code) => code === 'en' || code === 'ja') ?? 'en';
}

export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // React escapes text itself; i18next's HTML escaping would corrupt names such as "Ii & Honda".
  void i18n.init({
    resources,
    lng: language,
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n;
}

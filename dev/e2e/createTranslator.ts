import { createInstance, type TFunction } from 'i18next';
import { resources } from '@/lib/i18n/resources';
import type { Language } from './preview';

/** Returns the app's messages in `language`, for finding controls by their text. */
export function createTranslator(language: Language): TFunction {
  const i18n = createInstance();
  void i18n.init({
    resources,
    lng: language,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return i18n.t;
}

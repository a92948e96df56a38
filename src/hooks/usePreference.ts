import { createContext, useCallback, useSyncExternalStore } from 'react';

import type { Preferences, PreferenceStore } from '@/lib/preferences/preferences';

import { useRequiredContext } from './useRequiredContext';

export const PreferenceContext = createContext<PreferenceStore | null>(null);

/** Like `useState`, for a value that is shared by all screens and survives a restart. */
export function usePreference<Key extends keyof Preferences>(
  key: Key,
): [Preferences[Key], (value: Preferences[Key]) => void] {
  const store = useRequiredContext(PreferenceContext, 'PreferenceContext');
  const value = useSyncExternalStore(store.subscribe, () => store.getPreferences()[key]);
  const setValue = useCallback(
    (nextValue: Preferences[Key]) => store.updatePreferences({ [key]: nextValue }),
    [store, key],
  );
  return [value, setValue];
}

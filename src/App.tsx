import { ZenOldMincho_700Bold } from '@expo-google-fonts/zen-old-mincho/700Bold';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider, LanguageProvider } from '@/components/PreferenceProviders';
import { OverlayHost } from '@/components/sheets/Overlay';
import { ErrorBoundary } from '@/components/states/ErrorBoundary';
import { ToastHost } from '@/components/ToastHost';
import { PreferenceContext } from '@/hooks/usePreference';
import { ServicesContext } from '@/hooks/useServices';
import { loadPreferenceStore, type PreferenceStore } from '@/lib/preferences/preferences';
import type { Services } from '@/lib/services/Services';
import { DatabaseGate } from '@/screens/backup/DatabaseGate';
import { RootNavigator } from '@/screens/navigation/RootNavigator';
import { DISPLAY_FONT_FAMILY } from '@/theme';

const CACHE_TIME_MS = 30_000;

/** All data is local: it needs no network, and changes only through the app's own writes. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: CACHE_TIME_MS, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [preferenceStore, setPreferenceStore] = useState<PreferenceStore | null>(null);
  const [isFontLoaded, fontError] = useFonts({ [DISPLAY_FONT_FAMILY]: ZenOldMincho_700Bold });

  useEffect(() => {
    void loadPreferenceStore(services.preferenceStorage).then(setPreferenceStore);
    return () => queryClient.clear();
  }, [services, queryClient]);

  // The splash screen is still showing.
  if (!preferenceStore || !(isFontLoaded || fontError)) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PreferenceContext value={preferenceStore}>
              <QueryClientProvider client={queryClient}>
                <LanguageProvider>
                  <AppearanceProvider>
                    <ToastHost>
                      <DatabaseGate>
                        <ErrorBoundary>
                          <OverlayHost>
                            <RootNavigator />
                          </OverlayHost>
                        </ErrorBoundary>
                      </DatabaseGate>
                    </ToastHost>
                  </AppearanceProvider>
                </LanguageProvider>
              </QueryClientProvider>
            </PreferenceContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

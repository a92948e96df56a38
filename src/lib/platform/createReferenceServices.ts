import { addEventListener, configure } from '@react-native-community/netinfo';

import { createBundledSources } from '@/lib/reference/createBundledSources';
import type { ReferenceServices } from '@/lib/services/ReferenceServices';

export function createReferenceServices(): ReferenceServices {
  // By default netinfo polls a remote URL wherever the system does not report reachability.
  configure({ reachabilityShouldRun: () => false });
  return {
    ...createBundledSources(),
    network: {
      // iOS reports the type "unknown", and no connection, until its first reachability callback.
      subscribe: (listener) =>
        addEventListener(({ type, isConnected }) =>
          listener(type === 'unknown' || isConnected !== false),
        ),
    },
  };
}

import { addEventListener, configure } from '@react-native-community/netinfo';

import { createBundledSources } from '@/lib/reference/createBundledSources';
import type { ReferenceServices } from '@/lib/services/ReferenceServices';

export function createReferenceServices(): ReferenceServices {
  // By default netinfo polls a remote URL wherever the system does not report reachability.
  configure({ reachabilityShouldRun: () => false });
  return {
    ...createBundledSources(),
    network: {
      // `isConnected` is null while the state is unknown.
      subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected ?? true)),
    },
  };
}

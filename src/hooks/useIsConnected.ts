import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** True until the system reports that there is no connection. */
export function useIsConnected(): boolean {
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => network.subscribe(setIsConnected), [network]);
  return isConnected;
}

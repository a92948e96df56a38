import type { Network } from '@/lib/services/ReferenceServices';

export interface FakeNetwork extends Network {
  setConnected(isConnected: boolean): void;
}

export function createFakeNetwork(isInitiallyConnected: boolean): FakeNetwork {
  const listeners = new Set<(isConnected: boolean) => void>();
  let currentState = isInitiallyConnected;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(currentState);
      return () => void listeners.delete(listener);
    },
    setConnected(isConnected) {
      currentState = isConnected;
      listeners.forEach((listener) => listener(isConnected));
    },
  };
}

import { createContext } from 'react';

import type { Database } from '@/lib/database/driver';

import { useRequiredContext } from './useRequiredContext';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  return useRequiredContext(DatabaseContext, 'DatabaseContext');
}

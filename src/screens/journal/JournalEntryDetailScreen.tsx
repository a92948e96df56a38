import type { ReactNode } from 'react';

export function JournalEntryDetailScreen(): ReactNode {
  return null;
}

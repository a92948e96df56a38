import type { ReactNode } from 'react';

export function JournalEntryEditorScreen(): ReactNode {
  return null;
}

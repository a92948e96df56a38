import type { ReactNode } from 'react';

export function DiagramListScreen(): ReactNode {
  return null;
}

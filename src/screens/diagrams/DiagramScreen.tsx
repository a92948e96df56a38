import type { ReactNode } from 'react';

export function DiagramScreen(): ReactNode {
  return null;
}

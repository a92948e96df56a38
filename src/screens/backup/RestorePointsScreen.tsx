import type { ReactNode } from 'react';

export function RestorePointsScreen(): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

export function CreateDiagramButton(_props: { name: string; warlordIds: string[] }): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

import type { WarlordSummary } from '@/lib/domain/records/recordSummary';

export function WarlordDiagramButtons(_props: { warlord: WarlordSummary }): ReactNode {
  return null;
}

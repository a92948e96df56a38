import type { ReactNode } from 'react';

import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import type { RelatedWarlord } from '@/lib/domain/warlordLinks';

export function RelationSection(_props: {
  warlord: WarlordSummary;
  relatedWarlords: RelatedWarlord[];
}): ReactNode {
  return null;
}

import type { ReactNode } from 'react';

import type { LinkableKind } from '@/lib/domain/records/recordKind';

export function FetchButton(_props: { kind: LinkableKind }): ReactNode {
  return null;
}

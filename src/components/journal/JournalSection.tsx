import type { ReactNode } from 'react';

import type { LinkableKind, RecordLink } from '@/lib/domain/records/recordKind';

export function JournalSection(_props: {
  record: RecordLink<LinkableKind> & { name: string };
}): ReactNode {
  return null;
}

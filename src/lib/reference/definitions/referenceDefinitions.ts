import type { LinkableKind } from '@/lib/domain/records/recordKind';
import type { RecordSummary } from '@/lib/domain/records/recordSummary';

import type { ReferenceRecord } from '../entries';
import { battleReference } from './battle';
import { castleReference } from './castle';
import { eventReference } from './event';
import type { ReferenceDefinition } from './referenceDefinition';
import { warlordReference } from './warlord';
import { workReference } from './work';

export const referenceDefinitions: { [Kind in LinkableKind]: ReferenceDefinition<Kind> } = {
  warlord: warlordReference,
  castle: castleReference,
  battle: battleReference,
  event: eventReference,
  work: workReference,
};

export function summarizeReference<Kind extends LinkableKind>({
  kind,
  entry,
}: ReferenceRecord<Kind>): RecordSummary {
  return referenceDefinitions[kind].summarize(entry);
}

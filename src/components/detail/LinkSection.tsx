import type { ReactNode } from 'react';

import type { RecordSummary } from '@/lib/domain/records/recordSummary';

import { ExpandableList } from '../lists/ExpandableList';
import { RecordLinkRow } from '../records/RecordLinkRow';
import { Section } from '../Section';

export interface DetailLink {
  /** Needed where a record can be listed twice. */
  key?: string;
  /** The link is left out if undefined. */
  record: RecordSummary | undefined;
  /** Replaces the record's description, unless it is empty. */
  caption?: string;
}

/** A titled card of linked records. Renders nothing without links. */
export function LinkSection({ title, links }: { title: string; links: DetailLink[] }): ReactNode {
  if (links.length === 0) return null;
  return (
    <Section title={title}>
      <ExpandableList
        items={links}
        renderItem={({ key, record, caption }) =>
          record && (
            <RecordLinkRow
              key={key ?? record.id}
              isCompact
              record={record}
              caption={caption || undefined}
            />
          )
        }
      />
    </Section>
  );
}

import type { ReactNode } from 'react';

import { useEditorContext } from '@/hooks/editor/useEditorContext';

import { Card } from '../Card';
import { Section } from '../Section';
import { FetchedMark } from './FieldFrame';

interface RowsSectionProps {
  /** The name of the form's array field. */
  name: string;
  title: string;
  children: ReactNode;
}

/** A titled card for the rows of an array field, such as aliases or lords. */
export function RowsSection({ name, title, children }: RowsSectionProps): ReactNode {
  const isFetched = useEditorContext().fetchedFields.includes(name);
  return (
    <Section title={title} accessory={isFetched && <FetchedMark />}>
      <Card isDivided isFetched={isFetched}>
        {children}
      </Card>
    </Section>
  );
}

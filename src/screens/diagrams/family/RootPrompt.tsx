import { useState, type ReactNode } from 'react';

import { RecordPickerSheet } from '@/components/pickers/RecordPickerSheet';
import { EmptyState } from '@/components/states/EmptyState';
import { useUpdateDiagram } from '@/hooks/diagrams/useDiagramMutations';
import { useLocalization } from '@/hooks/useLocalization';
import type { Diagram } from '@/lib/domain/diagram';

import { DiagramHeader } from '../DiagramHeader';

/** A family tree that is new, or whose root was deleted. */
export function RootPrompt({ diagram }: { diagram: Diagram }): ReactNode {
  const { t } = useLocalization();
  const update = useUpdateDiagram(diagram.id);
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <DiagramHeader diagram={diagram} />
      <EmptyState
        illustration="crests"
        title={t('diagrams.noRootTitle')}
        message={t('diagrams.noRootMessage')}
        actions={[{ label: t('diagrams.chooseWarlord'), onPress: () => setIsPicking(true) }]}
      />
      {isPicking && (
        <RecordPickerSheet
          kinds={['warlord']}
          title={t('diagrams.chooseWarlord')}
          onPick={([root], additions) =>
            update.mutate({ changes: { rootWarlordId: root?.id ?? null }, additions })
          }
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

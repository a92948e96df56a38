import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { useCreateDiagram } from '@/hooks/diagrams/useDiagramMutations';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocalization } from '@/hooks/useLocalization';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useToast } from '@/hooks/useToast';
import { findDiagramsShowing } from '@/lib/database/queries/diagramContent';
import { readRelationsOf } from '@/lib/database/repositories/relations';
import { DIAGRAM_TYPES, type DiagramType } from '@/lib/domain/diagram';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';
import { getRelatedIds } from '@/lib/domain/relation';

import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ActionSheet } from '../sheets/ActionSheet';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { DIAGRAM_GLYPHS } from './diagramGlyphs';

interface OpenButtonProps {
  warlord: WarlordSummary;
  type: DiagramType;
}

/** Opens the one diagram that shows `warlord`, asks which of several, or offers to create one. */
function OpenButton({ warlord: { id, name }, type }: OpenButtonProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const showToast = useToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  const createDiagram = useCreateDiagram(closeSheet);
  const { data: { diagrams = [], relatedIds = [] } = {}, refetch } = useDatabaseQuery(
    ['diagramsShowing', id, type],
    async (database) => ({
      diagrams: await findDiagramsShowing(database, id, type),
      relatedIds: getRelatedIds(await readRelationsOf(database, [id]), id),
    }),
    { enabled: false },
  );

  const openDiagram = (diagramId: string): void => {
    if (navigation.isFocused()) navigation.push('Diagram', { diagramId, focusWarlordId: id });
  };
  const createAroundWarlord = (): void => {
    const diagramName = t(`diagrams.defaultNames.${type}`, { name });
    createDiagram({ name: diagramName, type, warlordIds: [id, ...relatedIds] });
  };
  const openOrAsk = async (): Promise<void> => {
    const result = await refetch();
    if (!result.isSuccess) return showToast({ message: t('common.loadErrorTitle') });
    const [first, second] = result.data.diagrams;
    if (first && !second) openDiagram(first.id);
    else setIsSheetOpen(true);
  };

  const glyph = DIAGRAM_GLYPHS[type];
  return (
    <>
      <Button
        label={t(`diagrams.openButtons.${type}`)}
        glyph={glyph}
        variant="tonal"
        onPress={() => void openOrAsk()}
      />
      {isSheetOpen && diagrams.length === 0 && (
        <ConfirmSheet
          title={t(`diagrams.offerTitles.${type}`, { name })}
          message={t(`diagrams.offerMessages.${type}`)}
          confirmLabel={t('common.create')}
          onConfirm={createAroundWarlord}
          onCancel={closeSheet}
        />
      )}
      {isSheetOpen && diagrams.length > 0 && (
        <ActionSheet
          title={t(`diagrams.types.${type}`)}
          actions={[
            ...diagrams.map((diagram) => ({
              glyph,
              label: diagram.name,
              hasChevron: true,
              onPress: () => openDiagram(diagram.id),
            })),
            {
              glyph: Plus,
              color: 'accent',
              label: t('diagrams.createNew'),
              onPress: createAroundWarlord,
            },
          ]}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function WarlordDiagramButtons({ warlord }: { warlord: WarlordSummary }): ReactNode {
  return (
    <ButtonRow>
      {DIAGRAM_TYPES.map((type) => (
        <OpenButton key={type} warlord={warlord} type={type} />
      ))}
    </ButtonRow>
  );
}

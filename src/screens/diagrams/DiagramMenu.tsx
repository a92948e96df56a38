import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import type { MenuRowProps } from '@/components/MenuRow';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { NameSheet } from '@/components/sheets/NameSheet';
import { useUpdateDiagram } from '@/hooks/diagrams/useDiagramMutations';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { deleteDiagram } from '@/lib/database/repositories/diagrams';
import type { Diagram } from '@/lib/domain/diagram';

interface DiagramMenuProps {
  diagram: Pick<Diagram, 'id' | 'name'>;
  /** Read by screen readers. */
  label: string;
  /** Listed before Rename and Delete. */
  actions?: MenuRowProps[];
  onDeleted?: () => void;
}

/** The More button of a diagram, with the sheets that rename and delete it. */
export function DiagramMenu(props: DiagramMenuProps): ReactNode {
  const { diagram, label, actions = [], onDeleted } = props;
  const { t } = useLocalization();
  const { playHaptic } = useServices();
  const [step, setStep] = useState<'menu' | 'rename' | 'delete' | null>(null);
  const closeSheet = (): void => setStep(null);
  const update = useUpdateDiagram(diagram.id);
  const deletion = useDatabaseMutation((database) => deleteDiagram(database, diagram.id), {
    onSuccess: () => {
      playHaptic('impact');
      closeSheet();
      onDeleted?.();
    },
  });

  return (
    <>
      <IconButton glyph={Ellipsis} label={label} color="accent" onPress={() => setStep('menu')} />
      {step === 'menu' && (
        <ActionSheet
          title={diagram.name}
          actions={[
            ...actions,
            { glyph: Pencil, label: t('common.rename'), onPress: () => setStep('rename') },
            {
              glyph: Trash,
              color: 'error',
              label: t('common.delete'),
              onPress: () => setStep('delete'),
            },
          ]}
          onClose={closeSheet}
        />
      )}
      {step === 'rename' && (
        <NameSheet
          title={t('common.rename')}
          label={t('records.name')}
          initialName={diagram.name}
          onSubmit={(name) => update.mutate({ changes: { name } }, { onSuccess: closeSheet })}
          onClose={closeSheet}
        />
      )}
      {step === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t('editor.deleteTitle', { name: diagram.name })}
          message={t('diagrams.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => !deletion.isPending && deletion.mutate()}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}

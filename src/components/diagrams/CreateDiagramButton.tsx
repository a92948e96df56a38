import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactNode } from 'react';

import { useCreateDiagram } from '@/hooks/diagrams/useDiagramMutations';
import { useLocalization } from '@/hooks/useLocalization';

import { Button } from '../Button';

interface CreateDiagramButtonProps {
  name: string;
  warlordIds: string[];
}

/** Creates a relationship diagram from the people of a work or a battle. */
export function CreateDiagramButton({ name, warlordIds }: CreateDiagramButtonProps): ReactNode {
  const { t } = useLocalization();
  const createDiagram = useCreateDiagram();
  if (warlordIds.length === 0) return null;
  return (
    <Button
      label={t('diagrams.createFromPeople')}
      glyph={Waypoints}
      variant="tonal"
      onPress={() => createDiagram({ name, type: 'relationship', warlordIds })}
    />
  );
}

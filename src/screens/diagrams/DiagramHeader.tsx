import List from 'lucide-react-native/icons/list';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { StackHeader } from '@/components/StackHeader';
import { useLocalization } from '@/hooks/useLocalization';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import type { Diagram } from '@/lib/domain/diagram';
import type { WarlordSummary } from '@/lib/domain/records/recordSummary';

import { DiagramMenu } from './DiagramMenu';
import type { ExportPicture } from './ExportPoster';
import { ExportSheet } from './ExportSheet';
import { PeopleSheet } from './PeopleSheet';

interface DiagramHeaderProps {
  diagram: Diagram;
  /** Omitted while the diagram is empty. */
  canvas?: {
    picture: ExportPicture;
    warlords: WarlordSummary[];
    onSelect: (warlordId: string) => void;
  };
}

export function DiagramHeader({ diagram, canvas }: DiagramHeaderProps): ReactNode {
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const [sheet, setSheet] = useState<'export' | 'people' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const peopleAction = {
    glyph: List,
    label: t('diagrams.listPeople'),
    onPress: () => setSheet('people'),
  };

  const buttons = (
    <>
      {canvas && (
        <IconButton
          glyph={Share}
          label={t('diagrams.exportTitle')}
          color="accent"
          onPress={() => setSheet('export')}
        />
      )}
      <DiagramMenu
        diagram={diagram}
        label={t('common.more')}
        actions={canvas && [peopleAction]}
        onDeleted={() => navigation.goBack()}
      />
    </>
  );

  return (
    <>
      <StackHeader title={diagram.name} trailing={buttons} />
      {canvas && sheet === 'export' && (
        <ExportSheet title={diagram.name} picture={canvas.picture} onClose={closeSheet} />
      )}
      {canvas && sheet === 'people' && (
        <PeopleSheet warlords={canvas.warlords} onSelect={canvas.onSelect} onClose={closeSheet} />
      )}
    </>
  );
}

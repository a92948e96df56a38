import Maximize from 'lucide-react-native/icons/maximize';
import Undo from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { useLocalization } from '@/hooks/useLocalization';
import { usePreference } from '@/hooks/usePreference';
import type { YearRange } from '@/lib/diagram/relationship/yearView';

import { CanvasFooter, CanvasToolbar } from '../CanvasControls';
import { GestureHint } from './GestureHint';
import type { NodeActions } from './useNodeActions';
import { YearSlider } from './YearSlider';

interface RelationshipControlsProps {
  actions: NodeActions;
  canUndo: boolean;
  yearRange: YearRange | null;
  year: number | null;
  onYearChange: (year: number | null) => void;
  onZoomToFit: () => void;
  onAdd: () => void;
}

export function RelationshipControls(props: RelationshipControlsProps): ReactNode {
  const { actions, yearRange } = props;
  const { t } = useLocalization();
  const [hasSeenHint, setHasSeenHint] = usePreference('hasSeenDiagramHint');
  return (
    <CanvasFooter>
      <CanvasToolbar>
        <IconButton
          glyph={Undo}
          label={t('common.undo')}
          disabled={!props.canUndo}
          onPress={actions.undoChange}
        />
        <IconButton glyph={Maximize} label={t('diagrams.zoomToFit')} onPress={props.onZoomToFit} />
        <IconButton
          glyph={WandSparkles}
          label={t('diagrams.arrange')}
          aria-busy={actions.isArranging}
          disabled={actions.isArranging}
          onPress={actions.arrangeAll}
        />
        <IconButton
          glyph={UserPlus}
          label={t('diagrams.addWarlords')}
          color="accent"
          onPress={props.onAdd}
        />
      </CanvasToolbar>
      {!hasSeenHint && <GestureHint onDismiss={() => setHasSeenHint(true)} />}
      {hasSeenHint && yearRange && (
        <YearSlider range={yearRange} year={props.year} onChange={props.onYearChange} />
      )}
    </CanvasFooter>
  );
}

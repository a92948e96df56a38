import Maximize from 'lucide-react-native/icons/maximize';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { useLocalization } from '@/hooks/useLocalization';
import { MAX_FAMILY_DISTANCE } from '@/lib/domain/diagram';

import { CanvasToolbar } from '../CanvasControls';

interface FamilyToolbarProps {
  distance: number;
  hasHiddenRelatives: boolean;
  onDistanceChange: (distance: number) => void;
  onZoomToFit: () => void;
}

export function FamilyToolbar(props: FamilyToolbarProps): ReactNode {
  const { distance, hasHiddenRelatives, onDistanceChange, onZoomToFit } = props;
  const { t } = useLocalization();
  return (
    <CanvasToolbar>
      <IconButton
        glyph={Minus}
        label={t('diagrams.showFewer')}
        disabled={distance <= 1}
        onPress={() => onDistanceChange(distance - 1)}
      />
      <Text variant="callout" aria-live="polite" maxFontSizeMultiplier={1.5}>
        {t('diagrams.distance', { count: distance })}
      </Text>
      <IconButton
        glyph={Plus}
        label={t('diagrams.showMore')}
        disabled={!hasHiddenRelatives || distance >= MAX_FAMILY_DISTANCE}
        onPress={() => onDistanceChange(distance + 1)}
      />
      <IconButton glyph={Maximize} label={t('diagrams.zoomToFit')} onPress={onZoomToFit} />
    </CanvasToolbar>
  );
}

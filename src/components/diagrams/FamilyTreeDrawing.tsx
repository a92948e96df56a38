import { Fragment, type ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import { useLocalization } from '@/hooks/useLocalization';
import type { FamilyScene } from '@/lib/diagram/family/buildFamilyScene';
import { estimateTextWidth } from '@/lib/diagram/fitText';
import { createBoundsAround, selectIntersecting, type Bounds } from '@/lib/diagram/geometry';
import { useColors } from '@/theme';
import { familyLineStyles } from '@/theme/relationStyles';

import { StyledLine } from './canvas/StyledLine';
import { SvgText } from './canvas/SvgText';
import { FamilyCardShape } from './FamilyCardShape';

/** In drawing order: a marriage line covers the start of the lines to the children. */
export const FAMILY_LINE_KINDS = ['descent', 'adoption', 'marriage'] as const;

/** With more cards on a phone's screen, text is too small to read and too slow to draw. */
const MAX_CARDS_WITH_TEXT = 120;
const LABEL_FONT_SIZE = 10;

interface FamilyTreeDrawingProps {
  scene: FamilyScene;
  region: Bounds;
  selectedId?: string;
  /** Draws all text, however many cards there are. */
  isExport?: boolean;
}

export function FamilyTreeDrawing(props: FamilyTreeDrawingProps): ReactNode {
  const { scene, region, selectedId, isExport } = props;
  const { t } = useLocalization();
  const colors = useColors();
  const cards = selectIntersecting(scene.cards, region);
  const edges = selectIntersecting(scene.edges, region);
  const hasText = isExport || cards.length <= MAX_CARDS_WITH_TEXT;
  const label = t('diagrams.familyLines.adoption');
  const labelSize = { width: estimateTextWidth(label, LABEL_FONT_SIZE), height: 14 };
  const labelPositions = hasText ? edges.flatMap((edge) => edge.labelPositions) : [];

  return (
    <>
      {FAMILY_LINE_KINDS.map((kind) => (
        <StyledLine
          key={kind}
          lineStyle={familyLineStyles[kind]}
          lines={edges.filter((edge) => edge.kind === kind)}
        />
      ))}
      {labelPositions.map((position, index) => (
        <Fragment key={index}>
          <Rect {...createBoundsAround(position, labelSize)} fill={colors.background} />
          <SvgText
            {...position}
            text={label}
            fontSize={LABEL_FONT_SIZE}
            fill={colors.textSecondary}
          />
        </Fragment>
      ))}
      {cards.map((card) => (
        <FamilyCardShape
          key={card.warlord.id}
          card={card}
          hasText={hasText}
          isSelected={card.warlord.id === selectedId}
        />
      ))}
    </>
  );
}

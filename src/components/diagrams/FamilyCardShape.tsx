import { memo, type ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { useLocalization } from '@/hooks/useLocalization';
import type { FamilyCard } from '@/lib/diagram/family/buildFamilyScene';
import { typesetName } from '@/lib/diagram/family/typesetName';
import { formatYear } from '@/lib/domain/formatHistDate';
import { getClanColor, radii, useColors } from '@/theme';

import { SvgText } from './canvas/SvgText';

const HEADER_HEIGHT = 14;
const FOOTER_HEIGHT = 20;
const SIDE_PADDING = 5;
const CLAN_BAR_WIDTH = 24;

interface FamilyCardShapeProps {
  card: FamilyCard;
  hasText: boolean;
  isSelected: boolean;
}

function CardText({ card: { x, warlord, bounds } }: { card: FamilyCard }): ReactNode {
  const colors = useColors();
  const { language } = useLocalization();
  const area = {
    width: bounds.width - 2 * SIDE_PADDING,
    height: bounds.height - HEADER_HEIGHT - FOOTER_HEIGHT,
  };
  const { fontSize, runs } = typesetName(warlord.name, area);
  const y = bounds.y + HEADER_HEIGHT + area.height / 2;
  return (
    <>
      {runs.map((run, index) => (
        <SvgText
          key={index}
          fullName={warlord.name}
          text={run.text}
          x={x + run.x}
          y={y + run.y}
          transform={run.isRotated ? `rotate(90 ${x + run.x} ${y + run.y})` : undefined}
          fontSize={fontSize}
          fill={colors.text}
        />
      ))}
      {warlord.birthDate && (
        <SvgText
          text={formatYear(warlord.birthDate, language)}
          x={x}
          y={bounds.y + bounds.height - FOOTER_HEIGHT / 2 - 1}
          fontSize={10}
          fill={colors.textSecondary}
        />
      )}
    </>
  );
}

/** A plus sign on the top right corner. */
function HiddenRelativesMark({ card: { bounds } }: { card: FamilyCard }): ReactNode {
  const colors = useColors();
  const x = bounds.x + bounds.width - 2;
  const y = bounds.y + 2;
  return (
    <>
      <Circle cx={x} cy={y} r={7} fill={colors.textSecondary} />
      <Path d={`M${x - 3.5} ${y}h7M${x} ${y - 3.5}v7`} stroke={colors.surface} strokeWidth={1.5} />
    </>
  );
}

export const FamilyCardShape = memo(function FamilyCardShape({
  card,
  hasText,
  isSelected,
}: FamilyCardShapeProps): ReactNode {
  const colors = useColors();
  return (
    <>
      <Rect
        {...card.bounds}
        rx={radii.badge}
        fill={card.isRoot ? colors.accentMuted : colors.surface}
        stroke={isSelected ? colors.accent : colors.border}
        strokeWidth={isSelected ? 2 : 1}
      />
      <Rect
        x={card.x - CLAN_BAR_WIDTH / 2}
        y={card.bounds.y + 7}
        width={CLAN_BAR_WIDTH}
        height={hasText ? 3 : card.bounds.height - HEADER_HEIGHT}
        rx={1.5}
        fill={getClanColor(card.warlord)}
      />
      {hasText && <CardText card={card} />}
      {card.hasHiddenRelatives && <HiddenRelativesMark card={card} />}
    </>
  );
});

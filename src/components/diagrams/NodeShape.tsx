import { memo, type ReactNode } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { estimateTextWidth } from '@/lib/diagram/fitText';
import {
  CAPTION_FONT_SIZE,
  CAPTION_LINE_HEIGHT,
  NAME_FONT_SIZE,
  NAME_LINE_HEIGHT,
  NODE_RADIUS,
} from '@/lib/diagram/relationship/dimensions';
import type { SceneNode } from '@/lib/diagram/relationship/types';
import { getClanColor, useColors } from '@/theme';

import { SvgText } from './canvas/SvgText';

const DIMMED_OPACITY = 0.35;
const RING_GAP = 4.5;

interface NodeShapeProps {
  node: SceneNode;
  caption?: string;
  hasText?: boolean;
  isDimmed?: boolean;
  isSelected?: boolean;
}

/** The name on a patch of the background, so that other nodes' edges pass beneath it. */
function NodeText({ node, caption = '' }: NodeShapeProps): ReactNode {
  const colors = useColors();
  const { x, nameLines, nameBounds } = node;
  const captionTop = nameBounds.y + nameLines.length * NAME_LINE_HEIGHT;
  const width = Math.max(nameBounds.width, estimateTextWidth(caption, CAPTION_FONT_SIZE));
  return (
    <>
      <Rect
        x={x - width / 2}
        y={nameBounds.y}
        width={width}
        height={nameBounds.height - (caption ? 0 : CAPTION_LINE_HEIGHT)}
        rx={8}
        fill={colors.background}
        fillOpacity={1}
      />
      {nameLines.map((line, index) => (
        <SvgText
          key={index}
          fullName={node.warlord.name}
          text={line}
          x={x}
          y={nameBounds.y + (index + 0.5) * NAME_LINE_HEIGHT}
          fontSize={NAME_FONT_SIZE}
          fill={colors.text}
        />
      ))}
      {caption !== '' && (
        <SvgText
          text={caption}
          x={x}
          y={captionTop + CAPTION_LINE_HEIGHT / 2}
          fontSize={CAPTION_FONT_SIZE}
          fill={colors.textSecondary}
        />
      )}
    </>
  );
}

/** Dims by `fillOpacity`, because Android allocates a bitmap for each group with an `opacity`. */
export const NodeShape = memo(function NodeShape(props: NodeShapeProps): ReactNode {
  const { node, caption, hasText = true, isDimmed, isSelected } = props;
  const colors = useColors();
  const { x, y, warlord } = node;
  const [initial = ''] = warlord.name;
  return (
    <G fillOpacity={isDimmed ? DIMMED_OPACITY : 1}>
      <Circle
        cx={x}
        cy={y}
        r={NODE_RADIUS + RING_GAP}
        fill={colors.background}
        fillOpacity={1}
        stroke={isSelected ? colors.text : 'none'}
        strokeWidth={2}
      />
      <Circle cx={x} cy={y} r={NODE_RADIUS} fill={getClanColor(warlord)} />
      {hasText && (
        <>
          <SvgText
            fullName={warlord.name}
            text={initial}
            x={x}
            y={y}
            fontSize={27}
            fill={colors.textOnAvatar}
          />
          <NodeText node={node} caption={caption} />
        </>
      )}
    </G>
  );
});

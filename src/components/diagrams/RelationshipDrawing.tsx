import { memo, useMemo, type ReactNode } from 'react';
import { Rect } from 'react-native-svg';

import { useLocalization } from '@/hooks/useLocalization';
import { getCenter, selectIntersecting, type Bounds } from '@/lib/diagram/geometry';
import { LABEL_FONT_SIZE } from '@/lib/diagram/relationship/dimensions';
import type { EdgeLabel, RelationshipScene } from '@/lib/diagram/relationship/types';
import { isAlive, isInForce } from '@/lib/diagram/relationship/yearView';
import { RELATION_KINDS, type RelationKind } from '@/lib/domain/relation';
import { createNodeDescriber } from '@/lib/i18n/describeRelation';
import { useColors } from '@/theme';
import { relationStyles } from '@/theme/relationStyles';

import { StyledLine } from './canvas/StyledLine';
import { SvgText } from './canvas/SvgText';
import { NodeShape } from './NodeShape';

const FADED_OPACITY = 0.12;
/** With more nodes on a phone's screen, text is too small to read and too slow to draw. */
const MAX_NODES_WITH_TEXT = 80;

const LabelShape = memo(function LabelShape(props: {
  label: EdgeLabel;
  kind: RelationKind;
}): ReactNode {
  const { text, bounds } = props.label;
  const colors = useColors();
  const color = colors[relationStyles[props.kind].color];
  return (
    <>
      <Rect {...bounds} rx={bounds.height / 2} fill={colors.background} stroke={color} />
      <SvgText
        {...getCenter(bounds)}
        text={text}
        fontSize={LABEL_FONT_SIZE}
        fontWeight="700"
        fill={color}
      />
    </>
  );
});

interface RelationshipDrawingProps {
  scene: RelationshipScene;
  region: Bounds;
  year?: number | null;
  selectedId?: string;
  /** A node that is left out with its edges, while it is being moved. */
  hiddenId?: string;
  /** Draws all text, and no trace of the relations that are not in force. */
  isExport?: boolean;
}

export function RelationshipDrawing(props: RelationshipDrawingProps): ReactNode {
  const { scene, region, year = null, selectedId, hiddenId, isExport } = props;
  const { t, language } = useLocalization();
  const describeNode = useMemo(() => createNodeDescriber({ t, language }), [t, language]);
  const nodes = selectIntersecting(scene.nodes, region).filter(
    ({ warlord }) => warlord.id !== hiddenId,
  );
  const edges = selectIntersecting(scene.edges, region).filter(
    ({ relation }) => relation.fromId !== hiddenId && relation.toId !== hiddenId,
  );
  const activeEdges = edges.filter(({ relation }) => isInForce(relation, year));
  const fadedEdges = isExport ? [] : edges.filter(({ relation }) => !isInForce(relation, year));
  const hasText = isExport || nodes.length <= MAX_NODES_WITH_TEXT;

  const renderLines = (lines: typeof edges, opacity: number): ReactNode =>
    RELATION_KINDS.map((kind) => (
      <StyledLine
        key={kind}
        lineStyle={relationStyles[kind]}
        lines={lines.filter(({ relation }) => relation.kind === kind)}
        opacity={opacity}
      />
    ));

  return (
    <>
      {renderLines(fadedEdges, FADED_OPACITY)}
      {renderLines(activeEdges, 1)}
      {nodes.map((node) => (
        <NodeShape
          key={node.warlord.id}
          node={node}
          hasText={hasText}
          caption={hasText ? describeNode(node.warlord, year) : ''}
          isDimmed={!isAlive(node.warlord, year)}
          isSelected={node.warlord.id === selectedId}
        />
      ))}
      {hasText &&
        activeEdges.map(
          ({ relation, label }) =>
            label && <LabelShape key={relation.id} label={label} kind={relation.kind} />,
        )}
    </>
  );
}

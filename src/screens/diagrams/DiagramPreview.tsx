import { memo, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { SceneSvg } from '@/components/diagrams/canvas/SceneSvg';
import { FamilyTreeDrawing } from '@/components/diagrams/FamilyTreeDrawing';
import { RelationshipDrawing } from '@/components/diagrams/RelationshipDrawing';
import { useLocalization } from '@/hooks/useLocalization';
import { fitCamera, getVisibleRegion } from '@/lib/diagram/camera';
import { buildFamilyScene } from '@/lib/diagram/family/buildFamilyScene';
import { createBoundsAround, getCenter, type Bounds, type Size } from '@/lib/diagram/geometry';
import { buildRelationshipScene } from '@/lib/diagram/relationship/buildRelationshipScene';
import type { DiagramContent } from '@/lib/domain/diagram';
import { getEdgeLabel } from '@/lib/i18n/describeRelation';
import { spacing } from '@/theme';

export const PREVIEW_HEIGHT = 200;
const MIN_FIT_SCALE = 0.24;
const CROP_SCALE = 0.45;

/** Returns all of `sceneBounds`, or its middle if it is too large to recognise. */
function getPreviewRegion(sceneBounds: Bounds, size: Size): Bounds {
  const camera = fitCamera(sceneBounds, { x: 0, y: 0, ...size });
  if (camera.scale >= MIN_FIT_SCALE) return getVisibleRegion(camera, size);
  return createBoundsAround(getCenter(sceneBounds), {
    width: size.width / CROP_SCALE,
    height: size.height / CROP_SCALE,
  });
}

export const DiagramPreview = memo(function DiagramPreview({
  content,
}: {
  content: DiagramContent;
}): ReactNode {
  const { t } = useLocalization();
  const size = { width: useWindowDimensions().width - 2 * spacing.lg, height: PREVIEW_HEIGHT };
  const { type, rootWarlordId, nodes } = content.diagram;

  if (type === 'family' && rootWarlordId !== null) {
    const scene = buildFamilyScene(rootWarlordId, content);
    const region = getPreviewRegion(scene.bounds, size);
    return (
      <SceneSvg region={region} size={size}>
        <FamilyTreeDrawing scene={scene} region={region} />
      </SceneSvg>
    );
  }
  const scene = buildRelationshipScene(nodes, content, (relation) => getEdgeLabel(relation, t));
  const region = getPreviewRegion(scene.bounds, size);
  return (
    <SceneSvg region={region} size={size}>
      <RelationshipDrawing scene={scene} region={region} />
    </SceneSvg>
  );
});

import type { TFunction } from 'i18next';

import type { LegendEntry } from '@/components/diagrams/Legend';
import { RelationshipDrawing } from '@/components/diagrams/RelationshipDrawing';
import type { RelationshipScene } from '@/lib/diagram/relationship/types';
import { formatEraYear } from '@/lib/domain/era';
import { RELATION_KINDS } from '@/lib/domain/relation';
import { joinCaption } from '@/lib/i18n/describeRecord';
import { relationStyles } from '@/theme/relationStyles';

import type { ExportPicture } from '../ExportPoster';

function getLegendEntries({ edges }: RelationshipScene, t: TFunction): LegendEntry[] {
  return RELATION_KINDS.filter((kind) => edges.some(({ relation }) => relation.kind === kind)).map(
    (kind) => ({ label: t(`diagrams.kinds.${kind}`), lineStyle: relationStyles[kind] }),
  );
}

export function getRelationshipPicture(
  scene: RelationshipScene,
  year: number | null,
  t: TFunction,
): ExportPicture {
  return {
    bounds: scene.bounds,
    drawing: <RelationshipDrawing isExport scene={scene} region={scene.bounds} year={year} />,
    subtitle:
      year === null
        ? t('diagrams.types.relationship')
        : joinCaption([year, formatEraYear({ year })]),
    legendEntries: getLegendEntries(scene, t),
  };
}

import type { UseQueryResult } from '@tanstack/react-query';

import { readDiagramContent } from '@/lib/database/queries/diagramContent';
import type { DiagramContent } from '@/lib/domain/diagram';

import { useDatabaseQuery } from '../useDatabaseQuery';

export function useDiagramContent(
  id: string,
  distanceLimit?: number,
): UseQueryResult<DiagramContent | null> {
  return useDatabaseQuery(['diagram', id, distanceLimit], (database) =>
    readDiagramContent(database, id, distanceLimit),
  );
}

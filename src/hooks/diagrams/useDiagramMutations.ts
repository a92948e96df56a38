import type { UseMutationResult } from '@tanstack/react-query';

import {
  createDiagram,
  updateDiagram,
  type DiagramUpdate,
  type NewDiagram,
} from '@/lib/database/commands/saveDiagram';

import { useDatabaseMutation } from '../useDatabaseMutation';
import { useExclusiveMutate } from '../useExclusiveMutate';
import { useRootNavigation } from '../useRootNavigation';
import { useServices } from '../useServices';

/** Returns a function that creates a diagram and opens it. A double tap creates one. */
export function useCreateDiagram(onCreated?: () => void): (newDiagram: NewDiagram) => void {
  const { createId } = useServices();
  const navigation = useRootNavigation();
  const mutation = useDatabaseMutation(
    async (database, newDiagram: NewDiagram) => {
      const diagramId = createId();
      await createDiagram(database, diagramId, newDiagram);
      return diagramId;
    },
    {
      onSuccess: (diagramId) => {
        onCreated?.();
        navigation.push('Diagram', { diagramId });
      },
    },
  );
  return useExclusiveMutate(mutation);
}

export function useUpdateDiagram(id: string): UseMutationResult<void, Error, DiagramUpdate> {
  return useDatabaseMutation((database, update: DiagramUpdate) =>
    updateDiagram(database, id, update),
  );
}

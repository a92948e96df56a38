import type { UseMutationResult } from '@tanstack/react-query';

import { deleteRecord, type DeletedRecord } from '@/lib/database/commands/deleteRecord';
import { undoDeletion } from '@/lib/database/commands/undoDeletion';
import type { RecordLink } from '@/lib/domain/records/recordKind';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useLocalization } from './useLocalization';
import { useServices } from './useServices';
import { useToast } from './useToast';

type NamedLink = RecordLink & { name: string };

interface Deletion {
  deleted: DeletedRecord;
  name: string;
}

/** Deletes a record, and offers Undo in a toast that outlives the calling screen. */
export function useDeleteRecord(
  onDeleted: () => void,
): UseMutationResult<unknown, Error, NamedLink> {
  const { playHaptic } = useServices();
  const { t } = useLocalization();
  const showToast = useToast();

  const undoMutation = useDatabaseMutation(
    (database, { deleted }: Deletion) => undoDeletion(database, deleted),
    {
      onSuccess: (count, { name }) =>
        showToast({
          message: t(count > 0 ? 'backup.undo.partly' : 'backup.undo.done', { name, count }),
        }),
    },
  );

  function requestUndo(deletion: Deletion): void {
    undoMutation.mutateAsync(deletion).catch(() =>
      showToast({
        message: t('backup.undo.failed', { name: deletion.name }),
        action: { label: t('common.retry'), onPress: () => requestUndo(deletion) },
      }),
    );
  }

  return useDatabaseMutation<NamedLink, DeletedRecord | null>(deleteRecord, {
    onSuccess: (deleted, { name }) => {
      playHaptic('impact');
      showToast({
        message: t('editor.deleted', { name }),
        action: deleted
          ? { label: t('common.undo'), onPress: () => requestUndo({ deleted, name }) }
          : undefined,
      });
      onDeleted();
    },
  });
}

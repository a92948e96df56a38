import type { UseMutationResult } from '@tanstack/react-query';

import { deleteRecord } from '@/lib/database/commands/deleteRecord';
import type { RecordLink } from '@/lib/domain/records/recordKind';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useLocalization } from './useLocalization';
import { useServices } from './useServices';
import { useToast } from './useToast';

export function useDeleteRecord(
  onDeleted: () => void,
): UseMutationResult<unknown, Error, RecordLink & { name: string }> {
  const { playHaptic } = useServices();
  const { t } = useLocalization();
  const showToast = useToast();
  return useDatabaseMutation<RecordLink & { name: string }>(deleteRecord, {
    onSuccess: (_, { name }) => {
      playHaptic('impact');
      showToast({ message: t('editor.deleted', { name }) });
      onDeleted();
    },
  });
}

import { saveRelations, type RelationChange } from '@/lib/database/commands/saveRelations';
import { isDiskFullError } from '@/lib/database/isDiskFullError';
import { RelationError } from '@/lib/domain/relation';

import { useDatabaseMutation } from '../useDatabaseMutation';
import { useExclusiveMutate } from '../useExclusiveMutate';
import { useLocalization } from '../useLocalization';
import { useServices } from '../useServices';
import { useToast } from '../useToast';

interface RelationSaver {
  saveChange: (change: RelationChange) => void;
  /** Why the last change was refused or failed. */
  errorText: string | null;
}

export function useSaveRelations(onSaved: () => void): RelationSaver {
  const { t } = useLocalization();
  const { playHaptic } = useServices();
  const showToast = useToast();
  const mutation = useDatabaseMutation(saveRelations, {
    onSuccess: ([saved], { relations: [requested] }) => {
      playHaptic('impact');
      if (saved?.id !== requested?.id) showToast({ message: t('diagrams.merged') });
      onSaved();
    },
    // The sheet shows the error in place of the toast.
    onError: () => undefined,
  });

  const describeError = (cause: Error): string => {
    if (cause instanceof RelationError) return t(`diagrams.relationErrors.${cause.code}`);
    return t(isDiskFullError(cause) ? 'common.diskFull' : 'editor.saveError');
  };

  return {
    saveChange: useExclusiveMutate(mutation),
    errorText: mutation.error && describeError(mutation.error),
  };
}

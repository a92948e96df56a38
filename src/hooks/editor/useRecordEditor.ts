import { useRef, useState } from 'react';

import { saveRecord, type SaveRequest } from '@/lib/database/commands/saveRecord';
import type { Draft } from '@/lib/domain/draft';
import { recordDefinitions, type RecordByKind } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind } from '@/lib/domain/records/recordKind';

import { useDatabaseMutation } from '../useDatabaseMutation';
import { useDeleteRecord } from '../useDeleteRecord';
import { useServices } from '../useServices';
import { useEditorExit } from './useEditorExit';
import { useEditorForm, type EditorForm } from './useEditorForm';
import type { EditorSeed } from './useEditorSeed';

type SaveVariables<Kind extends RecordKind> = Pick<SaveRequest<Kind>, 'record' | 'baseRecord'>;

/** A question that the editor waits on. */
export interface EditorPrompt {
  type: 'discard' | 'overwrite' | 'delete';
  confirm: () => void;
}

export interface RecordEditor extends Pick<EditorForm, 'form' | 'context'> {
  prompt: EditorPrompt | null;
  dismissPrompt: () => void;
  saveError: Error | null;
  isSaving: boolean;
  submitForm: (onInvalid: () => void) => void;
  requestDelete: () => void;
}

/** Validates, saves, deletes and discards for the editor of any record kind. */
export function useRecordEditor<Kind extends RecordKind>(
  seed: EditorSeed<Kind>,
  resumedDraft: Draft<Kind> | null,
): RecordEditor {
  const { kind, recordId } = seed;
  const { playHaptic } = useServices();
  const { form, context, isDirty, baseRecord, draftWriter, pendingTask } = useEditorForm(
    seed,
    resumedDraft,
  );
  const [isSaveDeferred, setIsSaveDeferred] = useState(false);
  const [prompt, setPrompt] = useState<EditorPrompt | null>(null);
  // State would lag behind the second tap of a double tap.
  const hasSaveStarted = useRef(false);

  const showPrompt = (type: EditorPrompt['type'], onConfirm: () => void): void =>
    setPrompt({
      type,
      confirm: () => {
        setPrompt(null);
        onConfirm();
      },
    });

  const exit = useEditorExit(isDirty, (continueExit) =>
    showPrompt('discard', () => {
      void draftWriter.removeDraft();
      continueExit();
    }),
  );

  const resumeEditing = (): void => {
    hasSaveStarted.current = false;
    draftWriter.scheduleWrite();
  };
  const saveMutation = useDatabaseMutation(
    (database, variables: SaveVariables<Kind>) =>
      saveRecord(database, {
        ...variables,
        kind,
        additions: context.additions,
        draft: { kind, recordId },
      }),
    {
      onSuccess: (outcome, { record }) => {
        if (outcome === 'outdated') {
          resumeEditing();
          showPrompt('overwrite', () => saveOnce({ record }));
          return;
        }
        void draftWriter.removeDraft();
        playHaptic('impact');
        exit.exitToDetail({ kind, id: record.id });
      },
      onError: resumeEditing,
    },
  );
  function saveOnce(variables: SaveVariables<Kind>): void {
    if (hasSaveStarted.current) return;
    hasSaveStarted.current = true;
    draftWriter.cancelWrite();
    saveMutation.mutate(variables);
  }

  const deleteMutation = useDeleteRecord(() => {
    void draftWriter.removeDraft();
    exit.exitDeleted(seed.values.id);
  });

  const submitForm = async (onInvalid: () => void): Promise<void> => {
    if (pendingTask) {
      setIsSaveDeferred(true);
      const isTaskComplete = await pendingTask;
      setIsSaveDeferred(false);
      if (!isTaskComplete) return;
    }
    await form.handleSubmit(
      (values) => saveOnce({ record: values as RecordByKind[Kind], baseRecord }),
      onInvalid,
    )();
  };

  return {
    form,
    context,
    prompt,
    dismissPrompt: () => setPrompt(null),
    saveError: saveMutation.error,
    isSaving: isSaveDeferred || saveMutation.isPending,
    submitForm: (onInvalid) => void submitForm(onInvalid),
    requestDelete: () =>
      showPrompt('delete', () => {
        const name = recordDefinitions[kind].getName(seed.values);
        deleteMutation.mutate({ kind, id: seed.values.id, name });
      }),
  };
}

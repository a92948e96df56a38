import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

import type { Draft, EditorContent } from '@/lib/domain/draft';
import { createNotebook } from '@/lib/domain/notebook';
import { recordDefinitions } from '@/lib/domain/records/recordDefinitions';
import type { RecordKind } from '@/lib/domain/records/recordKind';

import { useDraftWriter, type DraftWriter } from './useDraftWriter';
import type { EditorContextValue } from './useEditorContext';
import type { EditorSeed } from './useEditorSeed';

type ExtraContent = Omit<EditorContent, 'values'>;

export interface EditorForm<Kind extends RecordKind = RecordKind> {
  form: UseFormReturn;
  context: EditorContextValue;
  isDirty: boolean;
  /** The stored record that the content was derived from. */
  baseRecord: Draft<Kind>['baseRecord'];
  draftWriter: DraftWriter;
  /** The task given to `deferSave`, until it ends. */
  pendingTask: Promise<boolean> | null;
}

/** Holds an editor's content, starting from `resumedDraft` if given, and keeps its draft stored. */
export function useEditorForm<Kind extends RecordKind>(
  { kind, recordId, values, storedRecord }: EditorSeed<Kind>,
  resumedDraft: Draft<Kind> | null,
): EditorForm<Kind> {
  const schema = recordDefinitions[kind].schema as z.ZodType<FieldValues, FieldValues>;
  const form = useForm<FieldValues>({
    resolver: zodResolver(schema),
    defaultValues: resumedDraft?.content.values ?? values,
    shouldFocusError: false,
  });
  const [extraContent, setExtraContent] = useState<ExtraContent>({
    additions: resumedDraft?.content.additions ?? createNotebook(),
    fetchedFields: resumedDraft?.content.fetchedFields ?? [],
  });
  const [pendingTask, setPendingTask] = useState<Promise<boolean> | null>(null);
  const hasNewRelations = extraContent.additions.relations.length > 0;
  const isDirty = form.formState.isDirty || hasNewRelations || resumedDraft !== null;

  const baseRecord = resumedDraft ? resumedDraft.baseRecord : storedRecord;
  const draftWriter = useDraftWriter({ kind, recordId }, () => {
    const content = { ...extraContent, values: form.getValues() } as EditorContent;
    const isUnchanged = JSON.stringify(content.values) === JSON.stringify(values);
    if (isUnchanged && !hasNewRelations) return null;
    return { kind, recordId, baseRecord, content };
  });
  const { scheduleWrite, writeNow } = draftWriter;

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ errors = {} }) => {
          scheduleWrite();
          // A change can resolve another field's error, such as a death before the birth.
          const invalidNames = Object.keys(errors);
          if (invalidNames.length > 0) void form.trigger(invalidNames);
        },
      }),
    [form, scheduleWrite],
  );

  const context = useMemo((): EditorContextValue => {
    const updateContent = (update: (content: ExtraContent) => Partial<ExtraContent>): void => {
      setExtraContent((content) => ({ ...content, ...update(content) }));
      scheduleWrite();
    };
    return {
      ...extraContent,
      updateAdditions: (update) =>
        updateContent(({ additions }) => ({ additions: update(additions) })),
      updateFetchedFields: (update) =>
        updateContent(({ fetchedFields }) => ({ fetchedFields: update(fetchedFields) })),
      flushDraft: writeNow,
      deferSave: (task) => {
        setPendingTask(task);
        void task.then(() => setPendingTask((current) => (current === task ? null : current)));
      },
    };
  }, [extraContent, scheduleWrite, writeNow]);

  return { form, context, isDirty, baseRecord, draftWriter, pendingTask };
}

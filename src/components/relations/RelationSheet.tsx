import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useSaveRelations } from '@/hooks/diagrams/useSaveRelations';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { deleteRelation } from '@/lib/database/repositories/relations';
import type { Notebook } from '@/lib/domain/notebook';
import { relationSchema, type Relation } from '@/lib/domain/relation';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { ConfirmSheet } from '../sheets/ConfirmSheet';
import { DiscardSheet } from '../sheets/DiscardSheet';
import { Sheet } from '../sheets/Sheet';
import { EMPTY_PERIOD, RelationFields } from './RelationFields';
import type { RelationEnd } from './RelationPair';

export interface RelationDraft {
  relation: Relation;
  isNew: boolean;
  /** Holds the warlords at both ends. */
  warlords: RelationEnd[];
  /** A new warlord at one end, who is stored together with the relation. */
  additions?: Notebook;
}

interface RelationSheetProps {
  draft: RelationDraft;
  /** Called after the relation was saved or deleted. */
  onChanged?: () => void;
  onClose: () => void;
}

/** Creates, edits or deletes one relation. */
export function RelationSheet({ draft, onChanged, onClose }: RelationSheetProps): ReactNode {
  const { relation, isNew, warlords, additions } = draft;
  const { t } = useLocalization();
  const { playHaptic } = useServices();
  const [question, setQuestion] = useState<'discard' | 'delete' | null>(null);
  const form = useForm({
    resolver: zodResolver(relationSchema),
    defaultValues: {
      ...relation,
      periods: relation.periods.length > 0 ? relation.periods : [EMPTY_PERIOD],
    },
    shouldFocusError: false,
  });
  const isDirty = form.formState.isDirty || (additions?.records.warlord.length ?? 0) > 0;

  const finishChange = (): void => {
    onChanged?.();
    onClose();
  };
  const { saveChange, errorText } = useSaveRelations(finishChange);
  const deletion = useDatabaseMutation((database) => deleteRelation(database, relation.id), {
    onSuccess: () => {
      playHaptic('impact');
      finishChange();
    },
  });
  const submitForm = form.handleSubmit((values) => saveChange({ relations: [values], additions }));

  const footer = (
    <>
      {errorText !== null && <Notice isError message={errorText} />}
      <Button label={t('common.save')} onPress={() => void submitForm()} />
    </>
  );

  return (
    <>
      <Sheet
        title={t(isNew ? 'diagrams.newRelation' : 'diagrams.editRelation')}
        footer={footer}
        onClose={() => (isDirty ? setQuestion('discard') : onClose())}
      >
        <FormProvider {...form}>
          <RelationFields warlords={warlords} />
        </FormProvider>
        {!isNew && (
          <Button
            label={t('diagrams.deleteRelation')}
            variant="plainDestructive"
            isCompact
            onPress={() => setQuestion('delete')}
          />
        )}
      </Sheet>
      {question === 'discard' && (
        <DiscardSheet onDiscard={onClose} onKeep={() => setQuestion(null)} />
      )}
      {question === 'delete' && (
        <ConfirmSheet
          isDestructive
          title={t('diagrams.deleteRelationTitle')}
          message={t('diagrams.deleteRelationMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => deletion.mutate()}
          onCancel={() => setQuestion(null)}
        />
      )}
    </>
  );
}

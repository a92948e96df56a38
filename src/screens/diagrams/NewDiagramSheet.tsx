import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { TextField } from '@/components/fields/TextField';
import { DiscardSheet } from '@/components/sheets/DiscardSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { Text } from '@/components/Text';
import { useCreateDiagram } from '@/hooks/diagrams/useDiagramMutations';
import { useLocalization } from '@/hooks/useLocalization';
import { DIAGRAM_TYPES, newDiagramSchema } from '@/lib/domain/diagram';

export function NewDiagramSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLocalization();
  const createDiagram = useCreateDiagram(onClose);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { control, handleSubmit, getValues } = useForm({
    resolver: zodResolver(newDiagramSchema),
    defaultValues: { name: '', type: 'relationship' as const },
    shouldFocusError: false,
  });
  const type = useWatch({ control, name: 'type' });
  const submitForm = (): void =>
    void handleSubmit((values) => createDiagram({ ...values, warlordIds: [] }))();

  return (
    <>
      <Sheet
        title={t('diagrams.newTitle')}
        footer={<Button label={t('common.create')} onPress={submitForm} />}
        onClose={() => (getValues('name').trim() ? setIsDiscarding(true) : onClose())}
      >
        <ChoiceField
          control={control}
          name="type"
          label={t('diagrams.typeLabel')}
          options={DIAGRAM_TYPES}
          getLabel={(option) => t(`diagrams.types.${option}`)}
        />
        <Text variant="caption" color="textSecondary">
          {t(`diagrams.typeCaptions.${type}`)}
        </Text>
        <TextField
          control={control}
          name="name"
          label={t('records.name')}
          enterKeyHint="done"
          onSubmitEditing={submitForm}
        />
      </Sheet>
      {isDiscarding && <DiscardSheet onDiscard={onClose} onKeep={() => setIsDiscarding(false)} />}
    </>
  );
}

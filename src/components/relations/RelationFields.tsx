import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { getSubtypes, RELATION_KINDS, type RelationInput } from '@/lib/domain/relation';

import { Button } from '../Button';
import { ChoiceField } from '../fields/ChoiceField';
import { RemoveButton } from '../fields/EditableRow';
import { FieldPair } from '../fields/FieldFrame';
import { TextField } from '../fields/TextField';
import { YearField } from '../fields/YearField';
import { RelationPair, type RelationEnd } from './RelationPair';

export const EMPTY_PERIOD = { fromYear: '', toYear: '' };

function PeriodFields(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<RelationInput>();
  const { fields, append, remove } = useFieldArray({ control, name: 'periods' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <View key={id} style={styles.period}>
          <View style={styles.years}>
            <FieldPair>
              <YearField
                control={control}
                name={`periods.${index}.fromYear`}
                label={t('editor.fromYear')}
              />
              <YearField
                control={control}
                name={`periods.${index}.toYear`}
                label={t('editor.toYear')}
              />
            </FieldPair>
          </View>
          {fields.length > 1 && (
            <View style={styles.removeButton}>
              <RemoveButton
                name={t('diagrams.period', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          )}
        </View>
      ))}
      <Button
        label={t('diagrams.addPeriod')}
        glyph={Plus}
        variant="plain"
        isCompact
        onPress={() => append(EMPTY_PERIOD, { shouldFocus: false })}
      />
    </>
  );
}

export function RelationFields({ warlords }: { warlords: RelationEnd[] }): ReactNode {
  const { t } = useLocalization();
  const { control, setValue } = useFormContext<RelationInput>();
  const [kind, fromId, toId] = useWatch({ control, name: ['kind', 'fromId', 'toId'] });
  const subtypes = getSubtypes(kind);

  const swapRoles = (): void => {
    setValue('fromId', toId, { shouldDirty: true });
    setValue('toId', fromId, { shouldDirty: true });
  };

  return (
    <>
      <RelationPair relation={{ kind, fromId, toId }} warlords={warlords} onSwap={swapRoles} />
      <ChoiceField
        control={control}
        name="kind"
        label={t('diagrams.kindLabel')}
        options={RELATION_KINDS}
        getLabel={(option) => t(`diagrams.kinds.${option}`)}
      />
      {subtypes.length > 1 && (
        <ChoiceField
          control={control}
          name="subtype"
          label={t('diagrams.subtypeLabel')}
          options={subtypes}
          getLabel={(option) => t(option ? `diagrams.subtypes.${option}` : 'diagrams.unspecified')}
        />
      )}
      <TextField control={control} name="label" label={t('diagrams.label')} />
      <PeriodFields />
    </>
  );
}

const styles = StyleSheet.create({
  period: { flexDirection: 'row' },
  years: { flex: 1 },
  removeButton: { paddingTop: 28 },
});

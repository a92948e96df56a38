import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { EditableRow } from '@/components/fields/EditableRow';
import { RowsSection } from '@/components/fields/RowsSection';
import { TextField } from '@/components/fields/TextField';
import { YearField } from '@/components/fields/YearField';
import { MenuRow } from '@/components/MenuRow';
import { Text } from '@/components/Text';
import { useRows } from '@/hooks/editor/useRows';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { ALIAS_TYPES, type WarlordInput } from '@/lib/domain/records/warlord';
import { spacing } from '@/theme';

interface AliasRowProps {
  index: number;
  alias: WarlordInput['aliases'][number];
  onRemove: () => void;
}

function AliasRow({ index, alias, onRemove }: AliasRowProps): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<WarlordInput>();
  const path = `aliases.${index}` as const;
  const { name, type, fromYear } = alias;
  const summary = (
    <View style={styles.summary}>
      <Badge label={t(`warlords.aliasTypes.${type}`)} />
      <Text variant="name" numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {fromYear ? (
        <Text variant="caption" color="textSecondary">
          {t('warlords.aliasFromYear', { year: fromYear })}
        </Text>
      ) : null}
    </View>
  );
  return (
    <EditableRow
      path={path}
      name={name || t('warlords.aliasName')}
      summary={summary}
      isInitiallyOpen={name === ''}
      onRemove={onRemove}
    >
      <TextField
        control={control}
        name={`${path}.name`}
        label={t('warlords.aliasName')}
        autoFocus={name === ''}
        spellCheck={false}
      />
      <ChoiceField
        control={control}
        name={`${path}.type`}
        label={t('events.kind')}
        options={ALIAS_TYPES}
        getLabel={(option) => t(`warlords.aliasTypes.${option}`)}
      />
      <YearField control={control} name={`${path}.fromYear`} label={t('editor.fromYear')} />
      <TextField
        control={control}
        name={`${path}.kana`}
        label={t('warlords.aliasKana')}
        autoCapitalize="none"
        spellCheck={false}
      />
    </EditableRow>
  );
}

export function AliasFields(): ReactNode {
  const { t } = useLocalization();
  const { createId } = useServices();
  const { control } = useFormContext<WarlordInput>();
  const { rows: aliases, appendRows, removeRow } = useRows({ control, name: 'aliases' });

  const addAlias = (): void => {
    const type = aliases.length === 0 ? 'childhood' : 'common';
    appendRows([{ id: createId(), type, name: '', kana: '', fromYear: null }]);
  };

  return (
    <RowsSection name="aliases" title={t('warlords.aliases')}>
      {aliases.map((alias, index) => (
        <AliasRow key={alias.id} index={index} alias={alias} onRemove={() => removeRow(index)} />
      ))}
      <MenuRow glyph={Plus} color="accent" label={t('warlords.addAlias')} onPress={addAlias} />
    </RowsSection>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexGrow: 1, flexShrink: 1 },
});

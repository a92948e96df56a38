import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { RemovableField } from '@/components/fields/RemovableField';
import { RowsSection } from '@/components/fields/RowsSection';
import { TextField } from '@/components/fields/TextField';
import { MenuRow } from '@/components/MenuRow';
import { useRows } from '@/hooks/editor/useRows';
import { useLocalization } from '@/hooks/useLocalization';
import type { CastleInput } from '@/lib/domain/records/castle';

export function FormerNameFields(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<CastleInput>();
  const { rows: names, appendRows, removeRow } = useRows({ control, name: 'formerNames' });
  return (
    <RowsSection name="formerNames" title={t('castles.formerNames')}>
      {names.map((name, index) => (
        <RemovableField
          key={index}
          name={name || t('castles.formerName')}
          onRemove={() => removeRow(index)}
        >
          <TextField
            control={control}
            name={`formerNames.${index}`}
            label={t('castles.formerName')}
            autoFocus={name === ''}
          />
        </RemovableField>
      ))}
      <MenuRow
        glyph={Plus}
        color="accent"
        label={t('castles.addFormerName')}
        onPress={() => appendRows([''])}
      />
    </RowsSection>
  );
}

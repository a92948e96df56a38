import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { useLocalization } from '@/hooks/useLocalization';
import { parseWholeNumber } from '@/lib/domain/dateInput';
import type { CastleInput } from '@/lib/domain/records/castle';
import { loadTopCastles } from '@/lib/reference/topCastles';

function getListedName(numberText: string): string | null {
  const number = parseWholeNumber(numberText);
  return loadTopCastles().find((castle) => castle.topCastleNumber === number)?.name ?? null;
}

/** The number that counts the castle toward a Top 100 list. It is offered for a listed name. */
export function TopCastleNumberField(): ReactNode {
  const { t } = useLocalization();
  const { control, setValue } = useFormContext<CastleInput>();
  const [name, currentNumber] = useWatch({ control, name: ['name', 'topCastleNumber'] });
  const number = loadTopCastles().find((castle) => castle.name === name.trim())?.topCastleNumber;
  return (
    <>
      <TextField
        control={control}
        name="topCastleNumber"
        label={t('castles.topCastleNumber')}
        inputMode="numeric"
        getSuffix={getListedName}
      />
      {number !== undefined && !currentNumber && (
        <Button
          variant="tonal"
          glyph={Plus}
          label={t('castles.useTopCastleNumber', { number })}
          onPress={() => setValue('topCastleNumber', number, { shouldDirty: true })}
        />
      )}
    </>
  );
}

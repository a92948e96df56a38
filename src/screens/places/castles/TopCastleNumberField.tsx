import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { TextField } from '@/components/fields/TextField';
import { useLocalization } from '@/hooks/useLocalization';
import { parseWholeNumber } from '@/lib/domain/dateInput';
import type { CastleInput } from '@/lib/domain/records/castle';
import { loadTopCastles } from '@/lib/reference/topCastles';

import { ListedNumberButton } from './ListedNumberButton';

function getListedName(numberText: string): string | null {
  const number = parseWholeNumber(numberText);
  return loadTopCastles().find((castle) => castle.topCastleNumber === number)?.name ?? null;
}

/** The number that counts the castle toward a Top 100 list. */
export function TopCastleNumberField(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<CastleInput>();
  return (
    <TextField
      control={control}
      name="topCastleNumber"
      label={t('castles.topCastleNumber')}
      inputMode="numeric"
      getSuffix={getListedName}
    />
  );
}

/** Offers the number for a listed name, while the form has none. */
export function TopCastleNumberOffer(): ReactNode {
  const { control, setValue } = useFormContext<CastleInput>();
  const [name, currentNumber] = useWatch({ control, name: ['name', 'topCastleNumber'] });
  if (currentNumber) return null;
  return (
    <ListedNumberButton
      name={name}
      onAccept={(number) => setValue('topCastleNumber', number, { shouldDirty: true })}
    />
  );
}

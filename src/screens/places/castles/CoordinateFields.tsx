import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { FieldPair } from '@/components/fields/FieldFrame';
import { TextField } from '@/components/fields/TextField';
import { useLocalization } from '@/hooks/useLocalization';
import { parseCoordinatePair } from '@/lib/domain/coordinates';
import type { CastleInput } from '@/lib/domain/records/castle';

export function CoordinateFields(): ReactNode {
  const { t } = useLocalization();
  const { control, getValues, setValue } = useFormContext<CastleInput>();

  /** Shows at once what the schema does with a pasted pair. */
  const splitPastedPair = (): void => {
    const pair = parseCoordinatePair(String(getValues('lat') ?? ''));
    if (!pair) return;
    setValue('lat', pair.lat, { shouldDirty: true });
    setValue('lng', pair.lng, { shouldDirty: true });
  };

  return (
    <FieldPair>
      <TextField
        control={control}
        name="lat"
        label={t('castles.latitude')}
        keyboardType="numbers-and-punctuation"
        onBlur={splitPastedPair}
      />
      <TextField
        control={control}
        name="lng"
        label={t('castles.longitude')}
        keyboardType="numbers-and-punctuation"
      />
    </FieldPair>
  );
}

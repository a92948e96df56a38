import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { useLocalization } from '@/hooks/useLocalization';

import { TextField } from './TextField';

export function KanaField(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<{ kana: string }>();
  return (
    <TextField
      control={control}
      name="kana"
      label={t('records.kana')}
      autoCapitalize="none"
      spellCheck={false}
    />
  );
}

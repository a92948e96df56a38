import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { useLocalization } from '@/hooks/useLocalization';

import { TextField } from './TextField';

/** The summary, which Fetch can fill, and the memo, which is the user's alone. */
export function NotesFields({ summaryPlaceholder }: { summaryPlaceholder: string }): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<{ summary: string; memo: string }>();
  return (
    <>
      <TextField
        control={control}
        name="summary"
        label={t('records.summary')}
        placeholder={summaryPlaceholder}
        multiline
      />
      <TextField
        control={control}
        name="memo"
        label={t('records.memo')}
        placeholder={t('records.memoPlaceholder')}
        multiline
      />
    </>
  );
}

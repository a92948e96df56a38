import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';

import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocalization } from '@/hooks/useLocalization';
import { readNamesakes } from '@/lib/database/queries/namesakes';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import { describeRecord, joinCaption } from '@/lib/i18n/describeRecord';

import { Notice } from '../Notice';
import { TextField } from './TextField';

const NAMESAKE_DEBOUNCE_MS = 300;

interface NameFieldProps {
  kind: LinkableKind;
  name: 'name' | 'title';
}

/** A record's name. It points out a stored record of the same name, without blocking the save. */
export function NameField({ kind, name }: NameFieldProps): ReactNode {
  const localization = useLocalization();
  const { t } = localization;
  const { control, getValues } = useFormContext<Record<'id' | 'name' | 'title', string>>();
  const [text] = useDebounce(useWatch({ control, name }), NAMESAKE_DEBOUNCE_MS);
  const { data: namesakes } = useDatabaseQuery(['namesakes', kind, text], (database) =>
    readNamesakes(database, kind, text),
  );
  const namesake = namesakes?.find(({ id }) => id !== getValues('id'));
  const description =
    namesake && joinCaption([namesake.name, describeRecord(namesake, localization)]);

  return (
    <>
      <TextField
        control={control}
        name={name}
        label={t(`records.${name}`)}
        autoCapitalize="words"
        spellCheck={false}
      />
      {description !== undefined && <Notice message={t('editor.namesake', { description })} />}
    </>
  );
}

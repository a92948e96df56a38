import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { EditorLayout } from '@/components/editor/EditorLayout';
import { FetchButton } from '@/components/fetch/FetchButton';
import { DateField } from '@/components/fields/DateField';
import { KanaField } from '@/components/fields/KanaField';
import { NameField } from '@/components/fields/NameField';
import { NotesFields } from '@/components/fields/NotesFields';
import { TagsField } from '@/components/fields/TagsField';
import { TextField } from '@/components/fields/TextField';
import { useLocalization } from '@/hooks/useLocalization';
import type { WarlordInput } from '@/lib/domain/records/warlord';
import type { ScreenProps } from '@/lib/navigation/routes';

import { AliasFields } from './AliasFields';

function WarlordFields(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<WarlordInput>();
  return (
    <>
      <NameField kind="warlord" name="name" />
      <FetchButton kind="warlord" />
      <KanaField />
      <DateField control={control} name="birthDate" label={t('warlords.born')} />
      <DateField control={control} name="deathDate" label={t('warlords.died')} />
      <AliasFields />
      <NotesFields summaryPlaceholder={t('warlords.summaryPlaceholder')} />
      <TextField control={control} name="clan" label={t('warlords.clan')} autoCapitalize="words" />
      <TagsField />
    </>
  );
}

export function WarlordEditorScreen({ route }: ScreenProps<'WarlordEditor'>): ReactNode {
  return (
    <EditorLayout kind="warlord" params={route.params}>
      <WarlordFields />
    </EditorLayout>
  );
}

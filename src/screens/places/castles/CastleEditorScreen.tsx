import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { EditorLayout } from '@/components/editor/EditorLayout';
import { FetchButton } from '@/components/fetch/FetchButton';
import { CheckboxField } from '@/components/fields/CheckboxField';
import { KanaField } from '@/components/fields/KanaField';
import { NameField } from '@/components/fields/NameField';
import { NotesFields } from '@/components/fields/NotesFields';
import { TagsField } from '@/components/fields/TagsField';
import { TextField } from '@/components/fields/TextField';
import { useLocalization } from '@/hooks/useLocalization';
import type { CastleInput } from '@/lib/domain/records/castle';
import type { ScreenProps } from '@/lib/navigation/routes';

import { CoordinateFields } from './CoordinateFields';
import { FormerNameFields } from './FormerNameFields';
import { LordFields } from './LordFields';
import { TopCastleNumberField, TopCastleNumberOffer } from './TopCastleNumberField';

function CastleFields(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<CastleInput>();
  return (
    <>
      <NameField kind="castle" name="name" />
      <FetchButton kind="castle" />
      <TopCastleNumberOffer />
      <KanaField />
      <TextField control={control} name="location" label={t('castles.location')} />
      <CoordinateFields />
      <LordFields />
      <NotesFields summaryPlaceholder={t('castles.summaryPlaceholder')} />
      <FormerNameFields />
      <TopCastleNumberField />
      <View>
        <CheckboxField
          control={control}
          name="isMarkedVisited"
          label={t('castles.markedVisited')}
        />
        <CheckboxField control={control} name="isOnWishList" label={t('castles.onWishList')} />
      </View>
      <TagsField />
    </>
  );
}

export function CastleEditorScreen({ route }: ScreenProps<'CastleEditor'>): ReactNode {
  return (
    <EditorLayout kind="castle" params={route.params}>
      <CastleFields />
    </EditorLayout>
  );
}

import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { EditorLayout } from '@/components/editor/EditorLayout';
import { FetchButton } from '@/components/fetch/FetchButton';
import { AddLinkRow } from '@/components/fields/AddLinkRow';
import { DateField } from '@/components/fields/DateField';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { KanaField } from '@/components/fields/KanaField';
import { LinkedRecordRow } from '@/components/fields/LinkedRecordRow';
import { NameField } from '@/components/fields/NameField';
import { NotesFields } from '@/components/fields/NotesFields';
import { TagsField } from '@/components/fields/TagsField';
import { TextField } from '@/components/fields/TextField';
import { useField } from '@/hooks/editor/useField';
import { useLinkedRecords } from '@/hooks/editor/useLinkedRecords';
import { useLocalization } from '@/hooks/useLocalization';
import type { BattleInput } from '@/lib/domain/records/battle';
import type { ScreenProps } from '@/lib/navigation/routes';

import { SideFields } from './SideFields';

/** Most battles took a day, so the field appears on request. */
function EndDateField(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<BattleInput>();
  const [isVisible, setIsVisible] = useState(false);
  const endDate = useWatch({ control, name: 'endDate' });
  if (endDate && !isVisible) setIsVisible(true);
  return isVisible ? (
    <DateField control={control} name="endDate" label={t('battles.endDate')} />
  ) : (
    <ChipGroup>
      <Chip glyph={Plus} label={t('battles.addEndDate')} onPress={() => setIsVisible(true)} />
    </ChipGroup>
  );
}

function CastleField(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<BattleInput>();
  const {
    value: castleId,
    setValue: setCastleId,
    isFetched,
  } = useField({ control, name: 'castleId' });
  const castles = useLinkedRecords(castleId ? [{ kind: 'castle', id: castleId }] : []);
  return (
    <FieldFrame label={t('battles.castle')} isFetched={isFetched}>
      <Card isFetched={isFetched}>
        {castleId ? (
          <LinkedRecordRow
            path="castleId"
            record={castles.get(castleId)}
            onRemove={() => setCastleId(null)}
          />
        ) : (
          <AddLinkRow
            kinds={['castle']}
            label={t('battles.chooseCastle')}
            onPick={([castle]) => setCastleId(castle?.id ?? null)}
          />
        )}
      </Card>
    </FieldFrame>
  );
}

function BattleFields(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<BattleInput>();
  return (
    <>
      <NameField kind="battle" name="name" />
      <FetchButton kind="battle" />
      <KanaField />
      <DateField control={control} name="date" label={t('records.date')} />
      <EndDateField />
      <TextField control={control} name="place" label={t('battles.place')} />
      <SideFields />
      <TextField
        control={control}
        name="outcome"
        label={t('battles.outcome')}
        placeholder={t('battles.outcomePlaceholder')}
        multiline
      />
      <NotesFields summaryPlaceholder={t('battles.summaryPlaceholder')} />
      <CastleField />
      <TagsField />
    </>
  );
}

export function BattleEditorScreen({ route }: ScreenProps<'BattleEditor'>): ReactNode {
  return (
    <EditorLayout kind="battle" params={route.params}>
      <BattleFields />
    </EditorLayout>
  );
}

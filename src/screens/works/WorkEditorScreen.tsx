import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { EditorLayout } from '@/components/editor/EditorLayout';
import { FetchButton } from '@/components/fetch/FetchButton';
import { AddLinkRow } from '@/components/fields/AddLinkRow';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { KanaField } from '@/components/fields/KanaField';
import { LinkedRecordRow } from '@/components/fields/LinkedRecordRow';
import { NameField } from '@/components/fields/NameField';
import { RowsSection } from '@/components/fields/RowsSection';
import { TagsField } from '@/components/fields/TagsField';
import { TextField } from '@/components/fields/TextField';
import { YearField } from '@/components/fields/YearField';
import { useLinkedWarlords } from '@/hooks/editor/useLinkedRecords';
import { useRows } from '@/hooks/editor/useRows';
import { useLocalization } from '@/hooks/useLocalization';
import { WORK_TYPES, type WorkInput } from '@/lib/domain/records/work';
import type { ScreenProps } from '@/lib/navigation/routes';

import { RatingField } from './RatingField';

function CharacterFields(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<WorkInput>();
  const { rows: characters, appendRows, removeRow } = useRows({ control, name: 'characters' });
  const warlordIds = characters.map((character) => character.warlordId);
  const warlords = useLinkedWarlords(warlordIds);
  return (
    <RowsSection name="characters" title={t('works.characters')}>
      {characters.map(({ warlordId, actorName }, index) => (
        <LinkedRecordRow
          key={warlordId}
          path={`characters.${index}`}
          record={warlords.get(warlordId)}
          caption={actorName ? t('warlords.playedBy', { name: actorName }) : t('works.addActor')}
          onRemove={() => removeRow(index)}
        >
          <TextField
            control={control}
            name={`characters.${index}.actorName`}
            label={t('works.actorName')}
            autoCapitalize="words"
          />
        </LinkedRecordRow>
      ))}
      <AddLinkRow
        isMultiple
        kinds={['warlord']}
        label={t('editor.addWarlords')}
        excludedIds={warlordIds}
        onPick={(picks) => appendRows(picks.map(({ id }) => ({ warlordId: id, actorName: '' })))}
      />
    </RowsSection>
  );
}

function WorkFields(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<WorkInput>();
  return (
    <>
      <NameField kind="work" name="title" />
      <FetchButton kind="work" />
      <KanaField />
      <ChoiceField
        control={control}
        name="type"
        label={t('works.type')}
        options={WORK_TYPES}
        getLabel={(type) => t(`records.workTypes.${type}`)}
      />
      <TextField
        control={control}
        name="creator"
        label={t('works.creator')}
        autoCapitalize="words"
      />
      <YearField control={control} name="year" label={t('works.year')} />
      <TextField
        control={control}
        name="isbn"
        label={t('works.isbn')}
        keyboardType="numbers-and-punctuation"
        autoCapitalize="characters"
        spellCheck={false}
      />
      <RatingField />
      <TextField
        control={control}
        name="impressions"
        label={t('works.impressions')}
        placeholder={t('works.impressionsPlaceholder')}
        multiline
      />
      <CharacterFields />
      <TagsField />
    </>
  );
}

export function WorkEditorScreen({ route }: ScreenProps<'WorkEditor'>): ReactNode {
  return (
    <EditorLayout kind="work" params={route.params}>
      <WorkFields />
    </EditorLayout>
  );
}

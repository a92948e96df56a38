import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { useEditorContext } from '@/hooks/editor/useEditorContext';
import { useField } from '@/hooks/editor/useField';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import { useTags } from '@/hooks/useTags';
import { createIdentity } from '@/lib/domain/fieldSchemas';
import type { Tag } from '@/lib/domain/tag';

import { Button } from '../Button';
import { Chip, ChipGroup } from '../Chip';
import { TagPickerSheet } from '../pickers/TagPickerSheet';
import { FieldFrame } from './FieldFrame';

export function TagsField(): ReactNode {
  const { t } = useLocalization();
  const { createId } = useServices();
  const { control } = useFormContext<{ tagIds: string[] }>();
  const { value: tagIds, setValue: setTagIds } = useField({ control, name: 'tagIds' });
  const { additions, updateAdditions } = useEditorContext();
  const { data: storedTags = [] } = useTags();
  const [isPicking, setIsPicking] = useState(false);
  const tags = [...additions.tags, ...storedTags];

  const toggleTag = ({ id }: Tag): void =>
    setTagIds(tagIds.includes(id) ? tagIds.filter((other) => other !== id) : [...tagIds, id]);

  const createTag = (name: string): void => {
    const tag = { ...createIdentity(createId()), name };
    updateAdditions((current) => ({ ...current, tags: [tag, ...current.tags] }));
    toggleTag(tag);
  };

  return (
    <FieldFrame label={t('tags.title')}>
      <ChipGroup>
        {tagIds
          .flatMap((tagId) => tags.find(({ id }) => id === tagId) ?? [])
          .map((tag) => (
            <Chip
              key={tag.id}
              label={`#${tag.name}`}
              aria-label={t('common.remove', { name: tag.name })}
              trailingGlyph={X}
              onPress={() => toggleTag(tag)}
            />
          ))}
        <Chip glyph={Plus} label={t('tags.addTag')} onPress={() => setIsPicking(true)} />
      </ChipGroup>
      {isPicking && (
        <TagPickerSheet
          title={t('tags.title')}
          tags={tags}
          selectedIds={tagIds}
          onToggle={toggleTag}
          onCreate={createTag}
          onClose={() => setIsPicking(false)}
          footer={<Button label={t('common.done')} onPress={() => setIsPicking(false)} />}
        />
      )}
    </FieldFrame>
  );
}

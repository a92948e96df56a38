import TagGlyph from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { useTags } from '@/hooks/useTags';

import { Chip } from '../Chip';
import { TagPickerSheet } from './TagPickerSheet';

interface TagFilterChipProps {
  tagId: string | null;
  onChange: (tagId: string | null) => void;
}

export function TagFilterChip({ tagId, onChange }: TagFilterChipProps): ReactNode {
  const { t } = useLocalization();
  const { data: tags = [] } = useTags();
  const [isPicking, setIsPicking] = useState(false);
  const selectedTag = tags.find(({ id }) => id === tagId);

  if (selectedTag) {
    return (
      <Chip
        isSelected
        label={`#${selectedTag.name}`}
        trailingGlyph={X}
        onPress={() => onChange(null)}
      />
    );
  }
  return (
    <>
      <Chip
        glyph={TagGlyph}
        aria-label={t('tags.filterByTag')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <TagPickerSheet
          title={t('tags.filterByTag')}
          tags={tags}
          selectedIds={[]}
          onToggle={(tag) => {
            setIsPicking(false);
            onChange(tag.id);
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';

import { useLocalization } from '@/hooks/useLocalization';
import { matchesSearchTerms, parseSearchQuery } from '@/lib/domain/search';
import { getTagKey, tagNameSchema, type Tag } from '@/lib/domain/tag';
import { createStyles, spacing } from '@/theme';

import { CheckMark } from '../Checkbox';
import { SearchField } from '../SearchField';
import { Sheet } from '../sheets/Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { CreateRow } from './CreateRow';

interface TagPickerProps {
  title: string;
  tags: Tag[];
  selectedIds: readonly string[];
  onToggle: (tag: Tag) => void;
  /** Only existing tags can be picked if omitted. */
  onCreate?: (name: string) => void;
  onClose: () => void;
  footer?: ReactNode;
}

export function TagPickerSheet({
  title,
  tags,
  selectedIds,
  onToggle,
  onCreate,
  onClose,
  footer,
}: TagPickerProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const [text, setText] = useState('');
  const typedName = tagNameSchema.safeParse(text).data ?? '';
  const terms = parseSearchQuery(typedName);
  const matchingTags =
    terms.length === 0 ? tags : tags.filter((tag) => matchesSearchTerms([tag.name], terms));
  const isNameTaken = tags.some((tag) => getTagKey(tag.name) === getTagKey(typedName));

  const createTag = (name: string): void => {
    onCreate?.(name);
    setText('');
  };

  const getEmptyMessage = (): string => {
    if (tags.length > 0) return t('tags.noMatch');
    return t(onCreate ? 'tags.pickerEmpty' : 'tags.emptyMessage');
  };

  return (
    <Sheet isTall title={title} onClose={onClose} footer={footer}>
      <SearchField
        placeholder={t(onCreate ? 'tags.searchPlaceholder' : 'tags.filterPlaceholder')}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => onCreate && typedName && !isNameTaken && createTag(typedName)}
        style={styles.search}
      />
      {onCreate && !isNameTaken && (
        <CreateRow
          text={text}
          schema={tagNameSchema}
          getLabel={(name) => t('tags.createTag', { name })}
          onCreate={createTag}
        />
      )}
      <FlashList
        data={matchingTags}
        keyExtractor={(tag) => tag.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <Text color="textSecondary" isCentered style={styles.hint}>
            {getEmptyMessage()}
          </Text>
        }
        renderItem={({ item: tag }) => (
          <Touchable
            role="checkbox"
            aria-checked={selectedIds.includes(tag.id)}
            onPress={() => onToggle(tag)}
            style={styles.row}
          >
            <Text style={styles.name}>{`#${tag.name}`}</Text>
            <CheckMark isChecked={selectedIds.includes(tag.id)} />
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const useStyles = createStyles((colors) => ({
  search: { marginHorizontal: spacing.lg },
  hint: { padding: spacing.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  name: { flex: 1 },
}));

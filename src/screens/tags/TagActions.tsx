import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { TagPickerSheet } from '@/components/pickers/TagPickerSheet';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { NameSheet } from '@/components/sheets/NameSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { useDatabaseMutation } from '@/hooks/useDatabaseMutation';
import { useLocalization } from '@/hooks/useLocalization';
import { deleteTag, mergeTags, renameTag, type TagUsage } from '@/lib/database/repositories/tags';
import { getTagKey, tagNameSchema, type Tag } from '@/lib/domain/tag';

type Step = { type: 'menu' | 'rename' | 'pickTarget' | 'delete' } | { type: 'merge'; target: Tag };

interface TagActionsProps {
  tag: TagUsage;
  tags: Tag[];
  onClose: () => void;
}

/** The sheets that rename, merge and delete a tag. */
export function TagActions({ tag, tags, onClose }: TagActionsProps): ReactNode {
  const { t } = useLocalization();
  const [step, setStep] = useState<Step>({ type: 'menu' });
  const otherTags = tags.filter(({ id }) => id !== tag.id);
  const options = { onSuccess: onClose };
  const rename = useDatabaseMutation(
    (database, name: string) => renameTag(database, tag.id, name),
    options,
  );
  const merge = useDatabaseMutation(
    (database, target: Tag) => mergeTags(database, tag.id, target.id),
    options,
  );
  const remove = useDatabaseMutation((database) => deleteTag(database, tag.id), options);

  const renameOrOfferMerge = (name: string): void => {
    const target = otherTags.find((other) => getTagKey(other.name) === getTagKey(name));
    if (target) setStep({ type: 'merge', target });
    else rename.mutate(name);
  };

  switch (step.type) {
    case 'menu':
      return (
        <Sheet title={`#${tag.name}`} onClose={onClose}>
          <Card isDivided>
            <MenuRow
              glyph={Pencil}
              label={t('common.rename')}
              onPress={() => setStep({ type: 'rename' })}
            />
            {otherTags.length > 0 && (
              <MenuRow
                glyph={Merge}
                label={t('tags.merge')}
                onPress={() => setStep({ type: 'pickTarget' })}
              />
            )}
            <MenuRow
              glyph={Trash}
              color="error"
              label={t('common.delete')}
              onPress={() => setStep({ type: 'delete' })}
            />
          </Card>
        </Sheet>
      );
    case 'rename':
      return (
        <NameSheet
          title={t('common.rename')}
          label={t('tags.name')}
          initialName={tag.name}
          schema={tagNameSchema}
          onSubmit={renameOrOfferMerge}
          onClose={onClose}
        />
      );
    case 'pickTarget':
      return (
        <TagPickerSheet
          title={t('tags.merge')}
          tags={otherTags}
          selectedIds={[]}
          onToggle={(target) => setStep({ type: 'merge', target })}
          onClose={onClose}
        />
      );
    case 'merge': {
      const names = { source: tag.name, target: step.target.name };
      return (
        <ConfirmSheet
          title={t('tags.mergeTitle', names)}
          message={t('tags.mergeMessage', names)}
          confirmLabel={t('tags.mergeAction')}
          onConfirm={() => merge.mutate(step.target)}
          onCancel={onClose}
        />
      );
    }
    case 'delete':
      return (
        <ConfirmSheet
          isDestructive
          title={t('tags.deleteTitle', { name: tag.name })}
          message={t('tags.deleteMessage', { count: tag.recordCount })}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove.mutate()}
          onCancel={onClose}
        />
      );
  }
}

import { FlashList } from '@shopify/flash-list';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/IconButton';
import { MenuRow } from '@/components/MenuRow';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { EmptyState } from '@/components/states/EmptyState';
import { QueryView } from '@/components/states/QueryView';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useLocalization } from '@/hooks/useLocalization';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { readTagUsages, type TagUsage } from '@/lib/database/repositories/tags';
import { createStyles, spacing } from '@/theme';

import { TagActions } from './TagActions';

function TagList({ tags }: { tags: TagUsage[] }): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const { bottom } = useSafeAreaInsets();
  const [managedTag, setManagedTag] = useState<TagUsage | null>(null);

  if (tags.length === 0) {
    return (
      <EmptyState
        illustration="plaques"
        title={t('tags.emptyTitle')}
        message={t('tags.emptyMessage')}
      />
    );
  }
  return (
    <>
      <FlashList
        data={tags}
        keyExtractor={(tag) => tag.id}
        contentContainerStyle={{ paddingBottom: bottom + spacing.lg }}
        renderItem={({ item: tag }) => (
          <View style={styles.row}>
            <View style={styles.link}>
              <MenuRow
                label={`#${tag.name}`}
                caption={t('tags.recordCount', { count: tag.recordCount })}
                onPress={() => navigation.navigate('TagRecords', { tagId: tag.id })}
              />
            </View>
            <IconButton
              glyph={Ellipsis}
              label={t('tags.actions', { name: tag.name })}
              color="accent"
              onPress={() => setManagedTag(tag)}
            />
          </View>
        )}
      />
      {managedTag && (
        <TagActions tag={managedTag} tags={tags} onClose={() => setManagedTag(null)} />
      )}
    </>
  );
}

export function TagsScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen>
      <StackHeader title={t('tags.title')} />
      <QueryView query={useDatabaseQuery(['tagUsages'], readTagUsages)}>
        {(tags) => <TagList tags={tags} />}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  link: { flex: 1, marginLeft: -spacing.lg },
}));

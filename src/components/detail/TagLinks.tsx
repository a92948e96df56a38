import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useTags } from '@/hooks/useTags';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';

import { Badge } from '../Badge';
import { Touchable } from '../Touchable';

/** A record's tags. Each opens the records that have it. */
export function TagLinks({ tagIds }: { tagIds: string[] }): ReactNode {
  const navigation = useRootNavigation();
  const { data: tags = [] } = useTags();
  if (tagIds.length === 0) return null;
  return (
    <View style={styles.tags}>
      {tagIds.map((tagId) => (
        <Touchable
          key={tagId}
          onPress={() => navigation.push('TagRecords', { tagId })}
          style={styles.tag}
        >
          <Badge label={`#${tags.find(({ id }) => id === tagId)?.name ?? ''}`} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, marginVertical: -spacing.md },
  tag: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});

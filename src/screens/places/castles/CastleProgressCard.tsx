import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocalization } from '@/hooks/useLocalization';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { countVisitedCastles, TOP_CASTLE_LISTS } from '@/lib/domain/castleProgress';
import { TOP_CASTLE_LIST_SIZE } from '@/lib/domain/records/castle';
import { createStyles, spacing } from '@/theme';

import { useNumberedCastles } from './useNumberedCastles';

export function CastleProgressCard(): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const navigation = useRootNavigation();
  const { data: castles } = useNumberedCastles();
  return (
    <Card style={styles.card}>
      {TOP_CASTLE_LISTS.map((listName, listIndex) => {
        const list = t(`castles.lists.${listName}`);
        const count = countVisitedCastles(castles ?? [], listIndex);
        return (
          <Touchable
            key={listName}
            aria-label={t('castles.progressLabel', { list, count })}
            onPress={() => navigation.navigate('CastleChecklist', { listIndex })}
            style={[styles.column, listIndex > 0 && styles.laterColumn]}
          >
            <Text variant="footnote" color="textSecondary">
              {list}
            </Text>
            <View style={styles.counts}>
              <Text variant="screenTitle">{castles ? count : ' '}</Text>
              <Text variant="caption" color="textSecondary">{`/ ${TOP_CASTLE_LIST_SIZE}`}</Text>
            </View>
            <ProgressBar value={count} total={TOP_CASTLE_LIST_SIZE} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
    paddingVertical: spacing.md,
  },
  column: { flex: 1, justifyContent: 'space-between', paddingHorizontal: spacing.lg },
  laterColumn: { borderLeftWidth: 1, borderLeftColor: colors.border },
  counts: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
}));

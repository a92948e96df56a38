import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import type { LinkRow } from '@/lib/reference/review/buildReview';
import { createStyles, MIN_TOUCH_SIZE, spacing } from '@/theme';

import { CheckMark } from '../Checkbox';
import { ExpandableList } from '../lists/ExpandableList';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { LinkReviewRow } from './LinkReviewRow';
import type { ReviewControls } from './useReview';

const INITIAL_ROW_COUNT = 6;

interface LinkGroupProps {
  title: string;
  links: LinkRow[];
  controls: ReviewControls;
}

/** A side, or another group of links. Its own checkbox ticks or unticks all of them. */
export function LinkGroup({ title, links, controls }: LinkGroupProps): ReactNode {
  const styles = useStyles();
  const { t } = useLocalization();
  const { review, setChecked, toggleSuggestion } = controls;
  const checkedCount = links.filter(({ isChecked }) => isChecked).length;
  const isChecked = checkedCount > 0;
  const rowIds = links.map(({ id }) => id);
  // A suggested match asks for a decision, so none of them starts hidden behind "Show more".
  const lastSuggestionIndex = links.findLastIndex(({ suggestion }) => suggestion !== undefined);

  const header = (
    <Touchable
      role="checkbox"
      aria-checked={isChecked && checkedCount < links.length ? 'mixed' : isChecked}
      onPress={() => setChecked(rowIds, !isChecked)}
      style={styles.header}
    >
      <CheckMark isChecked={isChecked} />
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {t('fetch.checkedCount', { checkedCount, totalCount: links.length })}
        </Text>
      </View>
    </Touchable>
  );

  return (
    <ExpandableList
      header={header}
      items={links}
      initialCount={Math.max(INITIAL_ROW_COUNT, lastSuggestionIndex + 1)}
      renderItem={(link) => (
        <LinkReviewRow
          key={link.id}
          link={link}
          naming={review.naming}
          onToggle={() => setChecked([link.id], !link.isChecked)}
          onToggleSuggestion={() => toggleSuggestion(link.referenceId)}
        />
      )}
    />
  );
}

const useStyles = createStyles((colors) => ({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));

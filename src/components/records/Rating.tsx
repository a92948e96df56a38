import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { MAX_RATING } from '@/lib/domain/records/work';

import { Icon } from '../Icon';

export const STAR_COUNTS = Array.from({ length: MAX_RATING }, (_, index) => index + 1);

export function RatingStar({ isFilled, size }: { isFilled: boolean; size: number }): ReactNode {
  return (
    <Icon
      glyph={Star}
      size={size}
      isFilled={isFilled}
      color={isFilled ? 'accent' : 'textSecondary'}
    />
  );
}

export function Rating({ rating, size = 13 }: { rating: number; size?: number }): ReactNode {
  const { t } = useLocalization();
  return (
    <View
      accessible
      role="img"
      aria-label={t('records.rating', { count: rating })}
      style={styles.stars}
    >
      {STAR_COUNTS.map((starCount) => (
        <RatingStar key={starCount} isFilled={starCount <= rating} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ stars: { flexDirection: 'row', gap: 2 } });

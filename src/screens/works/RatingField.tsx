import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldFrame } from '@/components/fields/FieldFrame';
import { RatingStar, STAR_COUNTS } from '@/components/records/Rating';
import { Touchable } from '@/components/Touchable';
import { useField } from '@/hooks/editor/useField';
import { useLocalization } from '@/hooks/useLocalization';
import type { WorkInput } from '@/lib/domain/records/work';
import { MIN_TOUCH_SIZE } from '@/theme';

/** Tapping the current rating clears it. */
export function RatingField(): ReactNode {
  const { t } = useLocalization();
  const { control } = useFormContext<WorkInput>();
  const { value: rating, setValue: setRating } = useField({ control, name: 'rating' });
  return (
    <FieldFrame label={t('works.rating')}>
      <View role="radiogroup" style={styles.stars}>
        {STAR_COUNTS.map((count) => (
          <Touchable
            key={count}
            role="radio"
            aria-checked={count === rating}
            aria-label={t('records.rating', { count })}
            onPress={() => setRating(count === rating ? null : count)}
            style={styles.star}
          >
            <RatingStar isFilled={count <= (rating ?? 0)} size={28} />
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: 'row' },
  star: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, justifyContent: 'center' },
});

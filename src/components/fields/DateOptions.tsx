import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocalization } from '@/hooks/useLocalization';
import { resolveDateInput, type DateInput } from '@/lib/domain/dateInput';
import type { Calendar } from '@/lib/domain/histDate';
import { spacing } from '@/theme';

import { Checkbox } from '../Checkbox';
import { Chip } from '../Chip';
import { Input } from './Input';

interface DateOptionsProps {
  /** The label of the date field. */
  label: string;
  input: DateInput;
  calendar: Calendar;
  onChange: (changes: Partial<DateInput>) => void;
}

/** The controls under a date: approximate, leap month, calendar, and the era as written. */
export function DateOptions({ label, input, calendar, onChange }: DateOptionsProps): ReactNode {
  const { t } = useLocalization();
  const [isEraRequested, setIsEraRequested] = useState(false);
  const isEraVisible = isEraRequested || Boolean(input.eraText);
  // Few months were followed by a leap month, so the box appears only for those.
  const leapResult = resolveDateInput({ ...input, isLeapMonth: true });
  const canBeLeapMonth = input.isLeapMonth || (leapResult.success && leapResult.date?.isLeapMonth);
  const eraLabel = `${label}: ${t('editor.date.eraText')}`;
  return (
    <>
      <View style={styles.options}>
        <Checkbox
          label={t('editor.date.approximate')}
          accessibilityLabel={`${label}: ${t('editor.date.approximate')}`}
          isChecked={input.approx === true}
          onChange={(approx) => onChange({ approx })}
        />
        <Chip
          label={t(`editor.date.calendars.${calendar}`)}
          trailingGlyph={ArrowLeftRight}
          accessibilityHint={t('editor.date.switchCalendar')}
          onPress={() => onChange({ calendar: calendar === 'japanese' ? 'western' : 'japanese' })}
        />
        {!isEraVisible && (
          <Chip glyph={Pencil} aria-label={eraLabel} onPress={() => setIsEraRequested(true)} />
        )}
        {canBeLeapMonth && (
          <Checkbox
            label={t('editor.date.leapMonth')}
            accessibilityLabel={`${label}: ${t('editor.date.leapMonth')}`}
            isChecked={input.isLeapMonth === true}
            onChange={(isLeapMonth) => onChange({ isLeapMonth })}
          />
        )}
      </View>
      {isEraVisible && (
        <Input
          aria-label={eraLabel}
          suffix={t('editor.date.eraText')}
          autoFocus={isEraRequested}
          value={input.eraText ?? ''}
          onFocus={() => setIsEraRequested(true)}
          onChangeText={(eraText) => onChange({ eraText })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});

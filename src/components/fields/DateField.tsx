import type { ReactNode } from 'react';
import { useFormContext, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useField, type FieldProps } from '@/hooks/editor/useField';
import { useLocalization } from '@/hooks/useLocalization';
import { resolveDateInput, type DateInput } from '@/lib/domain/dateInput';
import { formatEraYear } from '@/lib/domain/era';
import { getDefaultCalendar } from '@/lib/domain/histDate';
import { parseHistDate } from '@/lib/domain/parseHistDate';
import { spacing } from '@/theme';

import { TextLink } from '../TextLink';
import { DateOptions } from './DateOptions';
import { FieldError } from './FieldError';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';

const BLANK_DATE: DateInput = { year: '' };
const MIN_YEAR_WIDTH = 124;
const MIN_PART_WIDTH = 72;

/** A historical date. A whole date that is typed or pasted into the year fills the other parts. */
export function DateField<Values extends FieldValues>({
  label,
  ...fieldProps
}: FieldProps<Values, FieldPath<Values>> & { label: string }): ReactNode {
  const { t } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const { trigger } = useFormContext<Values>();
  const { value, setValue, errorText, isFetched } = useField<
    Values,
    FieldPath<Values>,
    DateInput | null
  >(fieldProps);
  const input = value ?? BLANK_DATE;
  const result = resolveDateInput(input);
  const date = result.success ? result.date : null;

  // The year text stays as typed until it loses focus, while the other parts follow it at once.
  const typedYear = parseHistDate(String(input.year));
  const shownInput = date && typedYear.success && typedYear.date.month ? date : input;

  const changeYear = (year: string): void => {
    const isCalendarChosen = date !== null && date.calendar !== getDefaultCalendar(date.year);
    const calendar = isCalendarChosen || !date ? input.calendar : undefined;
    // A whole date replaces the previous one, and says itself whether it is approximate.
    const typed = parseHistDate(year);
    const approx = typed.success && typed.date.month ? undefined : input.approx;
    setValue({ ...input, year, calendar, approx, eraText: undefined });
  };

  const finishYear = (): void => {
    if (typeof input.year === 'string' && result.success && value) setValue(result.date);
    void trigger(fieldProps.name);
  };

  const clearButton = [input.year, input.month, input.day].some(Boolean) && (
    <TextLink
      label={t('editor.date.clear')}
      aria-label={`${label}: ${t('editor.date.clear')}`}
      onPress={() => {
        setValue(null);
        void trigger(fieldProps.name);
      }}
    />
  );

  const renderPart = (part: 'month' | 'day'): ReactNode => (
    <Input
      aria-label={`${label}: ${t(`editor.date.${part}`)}`}
      placeholder={t(`editor.date.${part}`)}
      inputMode="numeric"
      suffix={shownInput[part] ? t(`editor.date.units.${part}`) : null}
      value={String(shownInput[part] ?? '')}
      onChangeText={(text) => setValue({ ...shownInput, [part]: text })}
      onBlur={() => void trigger(fieldProps.name)}
      isInvalid={errorText !== undefined && Boolean(shownInput[part])}
      isFetched={isFetched}
      style={{ flexGrow: 1, flexBasis: MIN_PART_WIDTH * fontScale }}
    />
  );

  return (
    <FieldFrame label={label} isFetched={isFetched} accessory={clearButton}>
      <View style={styles.parts}>
        <Input
          aria-label={`${label}: ${t('editor.date.year')}`}
          placeholder={t('editor.date.yearPlaceholder')}
          autoCapitalize="none"
          suffix={date && formatEraYear(date)}
          value={String(input.year)}
          onChangeText={changeYear}
          onBlur={finishYear}
          isInvalid={errorText !== undefined}
          isFetched={isFetched}
          style={{ flexGrow: 5, flexShrink: 1, flexBasis: MIN_YEAR_WIDTH * fontScale }}
        />
        {renderPart('month')}
        {renderPart('day')}
      </View>
      {errorText !== undefined && <FieldError text={errorText} />}
      {input.year !== '' && (
        <DateOptions
          label={label}
          input={{ ...shownInput, approx: date?.approx ?? input.approx }}
          calendar={date?.calendar ?? input.calendar ?? 'japanese'}
          onChange={(changes) => setValue({ ...(date ?? input), ...changes })}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  parts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});

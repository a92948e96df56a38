import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { fromCalendarDate, toCalendarDate } from '@/lib/domain/calendarDate';
import type { DatePickerProps } from '@/lib/services/PhotoServices';

/** Uses the imperative API, because the library's component opens again on every render. */
function DateDialog({ value, onChange, onClose }: DatePickerProps): ReactNode {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      value: fromCalendarDate(value),
      onValueChange: (_, date) => {
        onChange(toCalendarDate(date));
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
}

function InlineCalendar({ value, language, accentColor, onChange }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={fromCalendarDate(value)}
      locale={language}
      accentColor={accentColor}
      onValueChange={(_, date) => onChange(toCalendarDate(date))}
      style={styles.calendar}
    />
  );
}

export const SystemDatePicker = Platform.OS === 'android' ? DateDialog : InlineCalendar;

const styles = StyleSheet.create({ calendar: { alignSelf: 'center' } });

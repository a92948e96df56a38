import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useField } from '@/hooks/editor/useField';
import { useLocalization } from '@/hooks/useLocalization';
import { useServices } from '@/hooks/useServices';
import type { JournalEntryInput } from '@/lib/domain/records/journalEntry';
import { formatCalendarDate } from '@/lib/i18n/formatCalendarDate';
import { CONTROL_HEIGHT, radii, spacing, useColors } from '@/theme';

export function VisitDateField(): ReactNode {
  const { t, language } = useLocalization();
  const { DatePicker } = useServices();
  const { accent } = useColors();
  const { control } = useFormContext<JournalEntryInput>();
  const { value, setValue, errorText } = useField({ control, name: 'visitDate' });
  const label = t(`journal.dateLabels.${useWatch({ control, name: 'type' })}`);
  const dateText = formatCalendarDate(value, language, 'fullWithWeekday');
  const [isOpen, setIsOpen] = useState(false);

  const togglePicker = (): void => {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  };

  return (
    <FieldFrame label={label} errorText={errorText}>
      <Card style={styles.box}>
        <Touchable
          aria-label={`${label}: ${dateText}`}
          aria-expanded={isOpen}
          onPress={togglePicker}
          style={styles.row}
        >
          <Icon glyph={Calendar} color="textSecondary" size={18} />
          <Text style={styles.date}>{dateText}</Text>
          <Icon glyph={isOpen ? ChevronUp : ChevronDown} color="textSecondary" size={18} />
        </Touchable>
        {isOpen && (
          <DatePicker
            value={value}
            language={language}
            accentColor={accent}
            onChange={setValue}
            onClose={() => setIsOpen(false)}
          />
        )}
      </Card>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.control },
  row: {
    minHeight: CONTROL_HEIGHT - 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  date: { flex: 1 },
});

import { resolveDateInput, type DateInput } from '@/lib/domain/dateInput';
import type { EditorContent } from '@/lib/domain/draft';
import type { HistDate } from '@/lib/domain/histDate';
import type { InputByKind } from '@/lib/domain/records/recordDefinitions';
import type { LinkableKind } from '@/lib/domain/records/recordKind';
import { formatDateWithEra, joinCaption } from '@/lib/i18n/describeRecord';
import type { Language } from '@/lib/i18n/resources';

import type { LocalizedText } from '../entries';
import type { FieldContext, FieldProposal } from './referenceDefinition';

export function proposeText<Name extends string>(
  values: Record<NoInfer<Name>, string | number | null>,
  name: Name,
  label: string,
  value: string | number | undefined,
): FieldProposal {
  return {
    id: name,
    label,
    text: String(value ?? ''),
    currentText: String(values[name] ?? '').trim(),
    getChanges: () => ({ [name]: value }),
  };
}

export function proposeSummary(
  values: { summary: string },
  summary: LocalizedText | undefined,
  { t, language }: FieldContext,
): FieldProposal {
  return proposeText(values, 'summary', t('records.summary'), summary?.[language]);
}

function formatDateInput(input: DateInput | null, language: Language): string {
  if (input === null) return '';
  const result = resolveDateInput(input);
  return result.success
    ? formatDateWithEra(result.date, language)
    : joinCaption([input.year, input.month, input.day]);
}

export function proposeDate<Name extends string>(
  values: Record<NoInfer<Name>, DateInput | null>,
  name: Name,
  label: string,
  date: HistDate | undefined,
  language: Language,
): FieldProposal {
  return {
    id: name,
    label,
    text: formatDateWithEra(date ?? null, language),
    currentText: formatDateInput(values[name], language),
    getChanges: () => ({ [name]: date }),
  };
}

/** Proposes a field that always holds one of its options, even if the user never chose one. */
export function proposeChoice<Option extends string>(choice: {
  name: string;
  label: string;
  value: Option;
  currentValue: Option;
  /** The option that a new form starts with; null if the form edits a stored record. */
  defaultValue: Option | null;
  getLabel: (option: Option) => string;
}): FieldProposal {
  const { name, label, value, currentValue, defaultValue, getLabel } = choice;
  return {
    id: name,
    label,
    text: value === currentValue ? '' : getLabel(value),
    currentText: currentValue === defaultValue ? '' : getLabel(currentValue),
    getChanges: () => ({ [name]: value }),
  };
}

/** Sets form values, and gives their fields the "fetched – check" mark. */
export function changeValues<Kind extends LinkableKind>(
  content: EditorContent<Kind>,
  changes: Partial<InputByKind[Kind]>,
): EditorContent<Kind> {
  return {
    ...content,
    values: { ...content.values, ...changes },
    fetchedFields: [...new Set([...content.fetchedFields, ...Object.keys(changes)])],
  };
}

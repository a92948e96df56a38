import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';

import { useField, type FieldProps } from '@/hooks/editor/useField';

import { Chip, ChipGroup } from '../Chip';
import { FieldFrame } from './FieldFrame';

interface ChoiceFieldProps<Values extends FieldValues, Option> extends FieldProps<
  Values,
  FieldPath<Values>
> {
  label: string;
  options: readonly Option[];
  getLabel: (option: Option) => string;
}

export function ChoiceField<Values extends FieldValues, Option extends string | null>({
  control,
  name,
  label,
  options,
  getLabel,
}: ChoiceFieldProps<Values, Option>): ReactNode {
  const { value, setValue, errorText, isFetched } = useField<Values, FieldPath<Values>, Option>({
    control,
    name,
  });
  return (
    <FieldFrame label={label} errorText={errorText} isFetched={isFetched}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={String(option)}
            role="radio"
            aria-checked={option === value}
            label={getLabel(option)}
            isSelected={option === value}
            onPress={() => setValue(option)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

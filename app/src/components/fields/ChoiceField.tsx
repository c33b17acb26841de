import type { ReactNode } from 'react';
import { Chip } from '../common/Chip';
import { Chips } from '../common/Chips';
import { Field, type FieldProps } from './Field';

export interface Option<Value> {
  value: Value;
  label: string;
  spokenLabel?: string;
  /** In a picker's sheet: a second line, and more words by which its search finds it. */
  help?: string;
  keywords?: string;
}

export interface ChoiceProps<Value> extends FieldProps {
  options: Option<Value>[];
  value: NoInfer<Value> | null;
  onChange: (value: NoInfer<Value>) => void;
}

/** One of a few, as chips. The label is for screen readers only, as suits a filter. */
export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Chips role="radiogroup" aria-label={label}>
      {options.map((option, index) => (
        <Chip
          key={index}
          role="radio"
          label={option.label}
          spokenLabel={option.spokenLabel}
          chosen={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Chips>
  );
}

export function ChoiceField<Value>(props: ChoiceProps<Value>): ReactNode {
  return (
    <Field {...props}>
      <ChoiceChips {...props} />
    </Field>
  );
}

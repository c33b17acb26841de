import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { Chip } from '../common/Chip';
import type { ChoiceProps } from './ChoiceField';
import { Field } from './Field';
import { PickedBox } from './PickedBox';
import { PickerSheet } from './PickerSheet';

interface Picker {
  picked?: string;
  open: () => void;
  sheet: ReactNode;
}

function usePicker<Value>({ label, options, value, onChange }: ChoiceProps<Value>): Picker {
  const [isOpen, setIsOpen] = useState(false);
  const pick = (picked: Value): void => {
    setIsOpen(false);
    onChange(picked);
  };
  return {
    picked: options.find((option) => option.value === value)?.label,
    open: () => setIsOpen(true),
    sheet: isOpen && (
      <PickerSheet
        title={label}
        options={options}
        chosen={[value as Value]}
        onPick={pick}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}

/** One of many, picked in a sheet with a search. */
export function PickerField<Value>(props: ChoiceProps<Value> & { icon?: LucideIcon }): ReactNode {
  const { picked, open, sheet } = usePicker(props);
  return (
    <Field {...props}>
      <PickedBox {...props} picked={picked} onPress={open} />
      {sheet}
    </Field>
  );
}

/** The same as a filter chip. Its first option, with the value null, is for no filter. */
export function PickerChip<Value>(props: ChoiceProps<Value | null>): ReactNode {
  const { picked = props.label, open, sheet } = usePicker(props);
  return (
    <>
      <Chip
        icon={ChevronDown}
        label={picked}
        spokenLabel={`${props.label}: ${picked}`}
        chosen={props.value !== null}
        onPress={open}
      />
      {sheet}
    </>
  );
}

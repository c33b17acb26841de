import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';
import type { Binding } from '../../hooks/useSchemaForm';
import { Caption } from '../common/Caption';
import type { FieldProps } from './Field';

export function SwitchField({
  label,
  help,
  value,
  onChange,
}: FieldProps & Binding<boolean>): ReactNode {
  return (
    <Caption title={label} help={help}>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </Caption>
  );
}

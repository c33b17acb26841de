import type { ReactNode } from 'react';
import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps = TextBoxProps & FieldProps;

export function TextField({ help, ...box }: TextFieldProps): ReactNode {
  return (
    <Field label={box.label} help={help} error={box.error}>
      <TextBox {...box} />
    </Field>
  );
}

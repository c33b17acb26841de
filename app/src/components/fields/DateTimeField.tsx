import type { ReactNode } from 'react';
import { DateTimeBox } from './DateTimeBox';
import type { DateTimeProps } from './dateTimeProps';
import { Field } from './Field';

/** A day (`YYYY-MM-DD`) or a time (`HH:mm`), from the system's own picker. */
export function DateTimeField(props: DateTimeProps): ReactNode {
  return (
    <Field {...props}>
      <DateTimeBox {...props} />
    </Field>
  );
}

import type { FieldProps } from './Field';

export interface DateTimeProps extends FieldProps {
  mode: 'date' | 'time';
  value: string | null;
  /** A browser's input can be emptied, which gives an empty string. */
  onChange: (value: string) => void;
}

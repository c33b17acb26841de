import type { CSSProperties, ReactNode } from 'react';
import { RADIUS } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import type { DateTimeProps } from './dateTimeProps';

export function DateTimeBox({ mode, label, value, error, onChange }: DateTimeProps): ReactNode {
  const theme = useTheme();
  const style: CSSProperties = {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: 52,
    padding: '0 14px',
    border: `1px solid ${error ? theme.tones.danger.ink : theme.fieldBorder}`,
    borderRadius: RADIUS.card,
    background: theme.card,
    color: theme.text,
    colorScheme: theme.dark ? 'dark' : 'light',
    font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif',
  };
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={Boolean(error)}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}

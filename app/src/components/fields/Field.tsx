import type { PropsWithChildren, ReactNode } from 'react';
import { RADIUS } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';
import { useErrorInView } from '../common/ErrorsInView';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

export interface FieldProps {
  label: string;
  help?: string;
  error?: string;
}

/** An input's label above it, and its error or help below. */
export function Field({ label, help, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Column gap={6} ref={useErrorInView(error)} collapsable={false}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="quiet" tone="danger" role="alert" aria-live="polite">
          {error}
        </Text>
      ) : null}
      {help && !error ? <Text variant="quiet">{help}</Text> : null}
    </Column>
  );
}

/** The box that typed and picked values sit in. */
export const useBoxStyles = themedStyles((theme) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: theme.fieldBorder,
    borderRadius: RADIUS.card,
    backgroundColor: theme.card,
  },
  focused: {
    borderColor: theme.tones.primary.ink,
    boxShadow: `0 0 0 1px ${theme.tones.primary.ink}`,
  },
  wrong: { borderColor: theme.tones.danger.ink },
  // The box shows the focus, so the browser's own outline goes.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: 14,
    fontSize: 16,
    color: theme.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

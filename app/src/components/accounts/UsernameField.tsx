import AtSign from 'lucide-react-native/icons/at-sign';
import type { ReactNode } from 'react';
import { useT } from '../../hooks/useStore';
import { TextField, type TextFieldProps } from '../fields/TextField';

export function UsernameField(props: Omit<TextFieldProps, 'label'>): ReactNode {
  const t = useT();
  return (
    <TextField
      label={t('accounts.username')}
      icon={AtSign}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  );
}

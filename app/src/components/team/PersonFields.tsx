import { ROLES, type Role } from '@tikir/core/contract/members';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { ChoiceField } from '../fields/ChoiceField';
import { PasswordField } from '../fields/PasswordField';
import { TextField } from '../fields/TextField';

export function NameField(binding: Binding<string>): ReactNode {
  const t = useT();
  return (
    <TextField
      label={t('team.displayName')}
      icon={UserRound}
      autoCapitalize="words"
      autoComplete="off"
      {...binding}
    />
  );
}

export function TemporaryPasswordField(binding: Binding<string>): ReactNode {
  const t = useT();
  return (
    <PasswordField
      label={t('team.temporaryPassword')}
      help={t('team.passwordHelp')}
      autoComplete="new-password"
      {...binding}
    />
  );
}

export function RoleField(binding: Binding<Role>): ReactNode {
  const t = useT();
  const options = ROLES.map((value) => ({ value, label: t(`team.${value}`) }));
  return (
    <ChoiceField
      label={t('team.role')}
      help={t(`team.${binding.value}Help`)}
      options={options}
      {...binding}
    />
  );
}

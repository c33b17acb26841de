import { ROLES, type Role } from '@tikir/core/contract/members';
import { roleName } from '@tikir/core/members/roleName';
import Lock from 'lucide-react-native/icons/lock';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import type { Binding } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { ChoiceField } from '../fields/ChoiceField';
import { TextField } from '../fields/TextField';

export function NameField(binding: Binding<string>): ReactNode {
  const t = useT();
  return (
    <TextField
      label={t('members.displayName')}
      icon={UserRound}
      autoCapitalize="words"
      autoComplete="off"
      {...binding}
    />
  );
}

/** Shown openly, and kept out of the manager's own saved passwords: it is for handing over. */
export function TemporaryPasswordField(binding: Binding<string>): ReactNode {
  const t = useT();
  return (
    <TextField
      label={t('members.temporaryPassword')}
      help={t('members.temporaryPasswordHelp')}
      icon={Lock}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      selectTextOnFocus
      {...binding}
    />
  );
}

export function RoleField(binding: Binding<Role>): ReactNode {
  const t = useT();
  const { workspace } = useWorkspace();
  const options = ROLES.map((value) => ({ value, label: roleName(t, workspace, value) }));
  return (
    <ChoiceField
      label={t('members.role')}
      help={t(`members.${binding.value}Help`)}
      options={options}
      {...binding}
    />
  );
}

import { newMemberSchema, type Role } from '@tikir/core/contract/members';
import type { ReactNode } from 'react';
import { UsernameField } from '../../components/accounts/UsernameField';
import { PasswordField } from '../../components/fields/PasswordField';
import { FormScreen } from '../../components/frames/FormScreen';
import { NameField, RoleField } from '../../components/team/PersonFields';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useAddMemberMutation } from '../../services/api/members';

export function NewPersonScreen(): ReactNode {
  const t = useT();
  const closeSaved = useCloseSaved();
  const [addMember] = useAddMemberMutation();
  const form = useSchemaForm({
    schema: newMemberSchema,
    initial: { displayName: '', username: '', password: '', role: 'employee' as Role },
    save: (member) => addMember(member).unwrap().then(closeSaved),
  });
  return (
    <FormScreen form={form}>
      <NameField {...form.field('displayName')} />
      <UsernameField help={t('team.usernameHelp')} {...form.field('username')} />
      <PasswordField
        label={t('team.temporaryPassword')}
        help={t('team.passwordHelp')}
        autoComplete="new-password"
        {...form.field('password')}
      />
      <RoleField {...form.field('role')} />
    </FormScreen>
  );
}

import { passwordChangeSchema } from '@tikir/core/contract/accounts';
import type { ReactNode } from 'react';
import { Text } from '../../components/common/Text';
import { PasswordField } from '../../components/fields/PasswordField';
import { FormScreen } from '../../components/frames/FormScreen';
import { useCloseSaved } from '../../hooks/useCloseSaved';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { useChangePasswordMutation } from '../../store/api/accounts';

export function ChangePasswordScreen(): ReactNode {
  const t = useT();
  const closeSaved = useCloseSaved();
  const [changePassword] = useChangePasswordMutation();
  const form = useSchemaForm({
    schema: passwordChangeSchema,
    initial: { currentPassword: '', newPassword: '' },
    save: (change, { actionId }) =>
      changePassword({ ...change, actionId })
        .unwrap()
        .then(closeSaved),
  });
  return (
    <FormScreen form={form}>
      <Text>{t('accounts.changePasswordHelp')}</Text>
      <PasswordField
        label={t('accounts.currentPassword')}
        help={t('accounts.currentPasswordHelp')}
        autoComplete="current-password"
        {...form.field('currentPassword')}
      />
      <PasswordField
        label={t('accounts.newPassword')}
        help={t('members.passwordHelp')}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.field('newPassword')}
      />
    </FormScreen>
  );
}

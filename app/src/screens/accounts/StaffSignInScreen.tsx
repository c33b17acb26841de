import { staffSignInSchema } from '@tikir/core/contract/accounts';
import Hash from 'lucide-react-native/icons/hash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { UsernameField } from '../../components/accounts/UsernameField';
import { Column } from '../../components/common/Layout';
import { Mark } from '../../components/common/Mark';
import { Text } from '../../components/common/Text';
import { PasswordField } from '../../components/fields/PasswordField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import type { CallError } from '../../services/api/callServer';
import { signInAsStaff } from '../../store/signIn';

export function StaffSignInScreen(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const rememberedCode = useAppSelector(({ phone }) => phone.workspaceCode);
  const [needsCode, setNeedsCode] = useState(rememberedCode !== null);
  const form = useSchemaForm({
    schema: staffSignInSchema,
    initial: { username: '', password: '', workspaceCode: rememberedCode ?? '' },
    save: (input) =>
      dispatch(signInAsStaff(input)).catch((error: CallError) => {
        if (error.code === 'workspace_required') setNeedsCode(true);
        throw error;
      }),
  });

  return (
    <FormScreen form={{ ...form, hasUnsavedChanges: false }} submitLabel={t('accounts.signIn')}>
      <Column style={styles.intro}>
        <Mark size={64} />
        <Text tone="neutral" centred>
          {t('accounts.staffHelp')}
        </Text>
      </Column>
      <UsernameField autoComplete="username" {...form.field('username')} />
      <PasswordField
        label={t('accounts.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
        {...form.field('password')}
      />
      {needsCode && (
        <TextField
          label={t('accounts.workspaceCode')}
          help={t('accounts.workspaceCodeHelp')}
          icon={Hash}
          autoCapitalize="characters"
          autoCorrect={false}
          onSubmitEditing={form.submit}
          {...form.field('workspaceCode')}
        />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ intro: { alignItems: 'center' } });

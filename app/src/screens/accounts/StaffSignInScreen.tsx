import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { staffSignInSchema } from '@tikir/core/contract/accounts';
import Hash from 'lucide-react-native/icons/hash';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OpenInAppButton } from '../../components/accounts/OpenInAppButton';
import { UsernameField } from '../../components/accounts/UsernameField';
import { IconButton } from '../../components/common/IconButton';
import { Column } from '../../components/common/Layout';
import { Mark } from '../../components/common/Mark';
import { Text } from '../../components/common/Text';
import { PasswordField } from '../../components/fields/PasswordField';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/frames/FormScreen';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useWordsFor } from '../../hooks/useWordsFor';
import { signInPath, type SignInParams } from '../../links/signInLink';
import { signInAsStaff } from '../../store/accounts/signIn';
import type { CallError } from '../../store/api/callServer';

function SignInForm({ params }: { params: SignInParams }): ReactNode {
  const t = useWordsFor({ forClients: params.for === 'clients' });
  const dispatch = useAppDispatch();
  const rememberedCode = useAppSelector(({ phone }) => phone.workspaceCode);
  const knownCode = params.code ?? rememberedCode ?? '';
  const [needsCode, setNeedsCode] = useState(knownCode !== '');
  const [refusedCode, setRefusedCode] = useState<string>();

  const form = useSchemaForm({
    schema: staffSignInSchema,
    initial: { username: params.username ?? '', password: '', workspaceCode: knownCode },
    save: (input): Promise<void> =>
      dispatch(signInAsStaff(input)).catch((error: CallError) => {
        setRefusedCode(error.code === 'wrong_credentials' ? form.values.workspaceCode : undefined);
        if (error.code !== 'workspace_required' && error.code !== 'unknown_code') throw error;
        setNeedsCode(true);
        // Worded here, since the server can't yet tell a client from staff.
        throw { ...error, fields: { workspaceCode: t(`refusals.${error.code}`) } };
      }),
  });
  const code = form.field('workspaceCode');
  const hasCode = code.value !== '';
  const advice = [
    refusedCode !== undefined && t('accounts.currentPasswordHelp'),
    hasCode && code.value === refusedCode && t('accounts.codeMayBeWrong'),
  ];

  return (
    <FormScreen form={{ ...form, hasUnsavedChanges: false }} submitLabel={t('accounts.signIn')}>
      <Column style={styles.intro}>
        <Mark size={64} />
        <Text tone="neutral" centred>
          {t('accounts.staffHelp')}
        </Text>
      </Column>
      {params.code !== undefined && <OpenInAppButton params={params} />}
      <UsernameField autoComplete="username" {...form.field('username')} />
      <PasswordField
        label={t('accounts.password')}
        help={advice.filter(Boolean).join(' ') || undefined}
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
          button={
            hasCode && (
              <IconButton
                icon={X}
                label={t('accounts.clearCode')}
                onPress={() => code.onChange('')}
              />
            )
          }
          {...code}
        />
      )}
    </FormScreen>
  );
}

export function StaffSignInScreen({
  route: { params = {} },
}: NativeStackScreenProps<{ StaffSignIn: SignInParams | undefined }, 'StaffSignIn'>): ReactNode {
  // A link that is opened while the form shows replaces what was typed.
  return <SignInForm key={signInPath(params)} params={params} />;
}

const styles = StyleSheet.create({ intro: { alignItems: 'center' } });

import { useNavigation } from '@react-navigation/native';
import type { Member } from '@tikir/core/contract/members';
import { translator, type TextKey } from '@tikir/core/text/translate';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useDevice } from '../../contexts/device';
import { useWorkspace } from '../../contexts/workspace';
import { useT } from '../../hooks/useStore';
import { signInPath } from '../../links/signInLink';
import { shareText } from '../../services/device/shareText';
import { showFailure } from '../../services/notices';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';
import { Screen } from '../frames/Screen';

interface Props {
  member: Member;
  /** Known only to the form that has just set it. */
  password?: string;
  /** What that form did. */
  outcome?: string;
}

/** What a person needs to sign in, for their manager to show them or send them. */
export function SignInDetails({ member, password, outcome }: Props): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { workspace } = useWorkspace();
  const { serverUrl } = useDevice();
  const path = signInPath({
    ...(workspace.forClients && { for: 'clients' }),
    username: member.username ?? '',
    code: workspace.code,
  });
  const details: [TextKey, string | null | undefined][] = [
    ['accounts.username', member.username],
    ['members.temporaryPassword', password],
    ['accounts.workspaceCode', workspace.code],
    ['members.signInLink', `${serverUrl}/${path}`],
  ];
  const known = details.filter(([, value]) => value);

  const share = (): void => {
    // The message is for the staff, who may not read the app in their manager's language.
    const write = translator(workspace.language, workspace.forClients);
    const names = {
      name: member.displayName,
      workspace: workspace.name,
      button: write('accounts.staffSignIn'),
    };
    const lines = known.map(([label, value]) => `${write(label)}: ${value}`);
    shareText(t, [write('members.detailsGreeting', names), '', ...lines].join('\n')).catch(
      showFailure,
    );
  };
  const buttons = (
    <>
      <Button label={t('members.shareDetails')} icon={Share2} onPress={share} />
      <Button label={t('common.close')} look="plain" onPress={navigation.goBack} />
    </>
  );
  return (
    <Screen footer={buttons}>
      <Banner tone="success" icon={CircleCheck} text={outcome} />
      <Card tone="primary">
        <Text variant="section">{member.displayName}</Text>
        {known.map(([label, value]) => (
          <Column key={label} gap={0}>
            <Text variant="quiet">{t(label)}</Text>
            <Text variant={label === 'members.signInLink' ? 'label' : 'row'} selectable>
              {value}
            </Text>
          </Column>
        ))}
      </Card>
      <Text variant="quiet">
        {t(password ? 'members.passwordShownOnce' : 'members.passwordNotShown')}
      </Text>
    </Screen>
  );
}

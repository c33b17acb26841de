import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { SignOutRow } from '../../components/accounts/SignOutRow';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { MenuGroup } from '../../components/common/MenuGroup';
import { Section } from '../../components/common/Section';
import { Waiting } from '../../components/common/Waiting';
import { Screen } from '../../components/frames/Screen';
import { WorkspaceCards } from '../../components/workspaces/WorkspaceCards';
import { useAppSelector, useT } from '../../hooks/useStore';
import { useStored } from '../../hooks/useStored';

export function WorkspacesScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const query = useStored(useAppSelector(({ account }) => account.details?.memberships));
  const hasNone = query.currentData?.length === 0;
  const create = (
    <Button
      label={t('accounts.newWorkspace')}
      icon={Plus}
      look={hasNone ? 'filled' : 'soft'}
      onPress={() => navigation.navigate('NewWorkspace')}
    />
  );
  return (
    <Screen footer={create}>
      {query.currentData ? <WorkspaceCards /> : <Waiting query={query} />}
      {hasNone && (
        <EmptyState
          icon={Store}
          title={t('accounts.noWorkspace')}
          help={t('accounts.noWorkspaceHelp')}
        />
      )}
      <Section title={t('home.account')}>
        <MenuGroup>
          <SignOutRow />
        </MenuGroup>
      </Section>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Store from 'lucide-react-native/icons/store';
import type { ReactNode } from 'react';
import { AccountSection } from '../../components/accounts/AccountSection';
import { LanguageRow } from '../../components/accounts/LanguageRow';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { Waiting } from '../../components/common/Waiting';
import { Screen } from '../../components/frames/Screen';
import { LostWorkspaces } from '../../components/workspaces/LostWorkspaces';
import { WorkspaceCards } from '../../components/workspaces/WorkspaceCards';
import { useAppSelector, useT } from '../../hooks/useStore';
import { useStored } from '../../hooks/useStored';
import { selectMayCreateWorkspace } from '../../store/state/account';

export function WorkspacesScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const query = useStored(useAppSelector(({ account }) => account.details?.memberships));
  const hasNone = query.currentData?.length === 0;
  const mayCreate = useAppSelector(selectMayCreateWorkspace);
  const create = mayCreate && (
    <Button
      label={t('accounts.newWorkspace')}
      icon={Plus}
      look={hasNone ? 'filled' : 'soft'}
      onPress={() => navigation.navigate('NewWorkspace')}
    />
  );
  return (
    <Screen footer={create}>
      <LostWorkspaces />
      {query.currentData ? <WorkspaceCards /> : <Waiting query={query} />}
      {hasNone && (
        <EmptyState
          icon={Store}
          title={t('accounts.noWorkspace')}
          help={t('accounts.noWorkspaceHelp')}
        />
      )}
      <AccountSection>
        <LanguageRow />
      </AccountSection>
    </Screen>
  );
}

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../components/common/Avatar';
import { Icon } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { InboxButton } from '../components/reminders/InboxButton';
import { LostWorkspaces } from '../components/workspaces/LostWorkspaces';
import { SwitcherSheet } from '../components/workspaces/SwitcherSheet';
import { WorkspaceName } from '../components/workspaces/WorkspaceName';
import { useWorkspace } from '../contexts/workspace';
import { useT } from '../hooks/useStore';
import { GUTTER, TOUCH_SIZE } from '../theme/themes';
import { HeaderBar } from './HeaderBar';

export function WorkspaceHeader(): ReactNode {
  const t = useT();
  const { name } = useWorkspace().workspace;
  const [isSwitching, setIsSwitching] = useState(false);
  return (
    <>
      <HeaderBar>
        <Touchable
          aria-label={`${name}, ${t('accounts.switchWorkspace')}`}
          onPress={() => setIsSwitching(true)}
          style={styles.switcher}
        >
          <Avatar of="workspace" name={name} />
          <WorkspaceName />
          <Icon of={ChevronDown} />
        </Touchable>
        <InboxButton />
        {isSwitching && <SwitcherSheet onClose={() => setIsSwitching(false)} />}
      </HeaderBar>
      <LostWorkspaces style={styles.news} />
    </>
  );
}

const styles = StyleSheet.create({
  news: { paddingHorizontal: GUTTER, paddingTop: 12 },
  switcher: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_SIZE,
    marginLeft: 12,
  },
});

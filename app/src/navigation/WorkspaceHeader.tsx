import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar } from '../components/common/Avatar';
import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { InboxButton } from '../components/reminders/InboxButton';
import { SwitcherSheet } from '../components/workspaces/SwitcherSheet';
import { useWorkspace } from '../contexts/workspace';
import { useT } from '../hooks/useStore';
import { LARGEST_HEADER_TEXT, TOUCH_SIZE } from '../theme/themes';
import { HeaderBar } from './HeaderBar';

export function WorkspaceHeader(): ReactNode {
  const t = useT();
  const { name } = useWorkspace().workspace;
  const [isSwitching, setIsSwitching] = useState(false);
  return (
    <HeaderBar>
      <Touchable
        aria-label={`${name}, ${t('accounts.switchWorkspace')}`}
        onPress={() => setIsSwitching(true)}
        style={styles.switcher}
      >
        <Avatar of="workspace" name={name} />
        <Text
          variant="row"
          numberOfLines={1}
          maxFontSizeMultiplier={LARGEST_HEADER_TEXT}
          style={styles.name}
        >
          {name}
        </Text>
        <Icon of={ChevronDown} />
      </Touchable>
      <InboxButton />
      {isSwitching && <SwitcherSheet onClose={() => setIsSwitching(false)} />}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  switcher: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: TOUCH_SIZE,
    marginLeft: 12,
  },
  name: { marginLeft: 8, fontSize: 20, fontWeight: '700' },
});

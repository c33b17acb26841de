import { NavigationContainer } from '@react-navigation/native';
import { workingDayAt } from '@tikir/core/calendar/workingDay';
import { hide as hideSplash } from 'expo-splash-screen';
import { useMemo, type ReactNode } from 'react';
import { WorkspaceContext } from '../contexts/workspace';
import { useAppSelector, useT } from '../hooks/useStore';
import { selectMembership } from '../store/state/selectors';
import { navigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/useTheme';
import { linking } from './linking';
import { RootStack } from './RootStack';

export function Navigation(): ReactNode {
  const t = useT();
  const theme = useTheme();
  const membership = useAppSelector(selectMembership);
  const today = useAppSelector(
    ({ session }) => membership && workingDayAt(membership.workspace, session.minute),
  );
  const open = useMemo(
    () =>
      membership && today
        ? { ...membership, today, isManager: membership.member.role === 'manager' }
        : null,
    [membership, today],
  );

  const formatter = (options?: { title?: string }): string =>
    [options?.title, t('common.appName')].filter(Boolean).join(' · ');
  return (
    <WorkspaceContext value={open}>
      <NavigationContainer
        theme={navigationTheme(theme)}
        linking={linking}
        documentTitle={{ formatter }}
        onReady={hideSplash}
      >
        <RootStack />
      </NavigationContainer>
    </WorkspaceContext>
  );
}

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext, type ReactNode } from 'react';
import { WorkspaceContext } from '../contexts/workspace';
import { useAppSelector, useT } from '../hooks/useStore';
import { useWordsFor } from '../hooks/useWordsFor';
import { DeleteAccountScreen } from '../screens/accounts/DeleteAccountScreen';
import { StaffSignInScreen } from '../screens/accounts/StaffSignInScreen';
import { WelcomeScreen } from '../screens/accounts/WelcomeScreen';
import { NewWorkspaceScreen } from '../screens/workspaces/NewWorkspaceScreen';
import { WorkspacesScreen } from '../screens/workspaces/WorkspacesScreen';
import { CrashGuard } from './CrashGuard';
import { STACKED_SCREENS, type Routes } from './routes';
import { StackHeader } from './StackHeader';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<Routes>();

/** Holds only the screens that the person may see now: signed out, choosing a workspace, or in one. */
export function RootStack(): ReactNode {
  const t = useT();
  const forClients = useWordsFor({ forClients: true });
  const open = useContext(WorkspaceContext);
  const isSignedIn = useAppSelector(({ session }) => session.signIn !== null);
  const stacked = Object.entries(STACKED_SCREENS).filter(
    ([, { managersOnly }]) => !managersOnly || open?.isManager,
  );

  return (
    <Stack.Navigator
      screenOptions={{ header: (props) => <StackHeader {...props} /> }}
      screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
    >
      {!isSignedIn && (
        <Stack.Group>
          <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ headerShown: false }} />
          <Stack.Screen
            name="StaffSignIn"
            component={StaffSignInScreen}
            options={({ route }) => ({
              title: (route.params?.for === 'clients' ? forClients : t)('accounts.staffSignIn'),
            })}
          />
        </Stack.Group>
      )}
      {isSignedIn && !open && (
        <Stack.Group navigationKey="no workspace">
          <Stack.Screen
            name="Workspaces"
            component={WorkspacesScreen}
            options={{ title: t('accounts.workspaces') }}
          />
          <Stack.Screen
            name="NewWorkspace"
            component={NewWorkspaceScreen}
            options={{ title: t('accounts.newWorkspace') }}
          />
          <Stack.Screen
            name="DeleteAccount"
            component={DeleteAccountScreen}
            options={{ title: t('branches.deleteAccount') }}
          />
        </Stack.Group>
      )}
      {open && (
        // A new key closes every screen, so that none shows the last workspace's data.
        <Stack.Group navigationKey={open.member.id}>
          <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
          {stacked.map(([name, { component: Content, title }]) => (
            <Stack.Screen key={name} name={name as keyof Routes} options={{ title: t(title) }}>
              {({ route }) => <Content key={JSON.stringify(route.params)} {...route.params} />}
            </Stack.Screen>
          ))}
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}

import type { LinkingOptions } from '@react-navigation/native';
import { STACKED_SCREENS, type Routes } from './routes';

const stackedPaths = Object.entries(STACKED_SCREENS).map(([name, { path }]) => [name, path]);

/** Every screen's address: `/app/tasks` in a browser, and `tikir://app/tasks` on a phone. */
export const linking: LinkingOptions<Routes> = {
  prefixes: ['tikir://'],
  config: {
    path: 'app',
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      StaffSignIn: 'sign-in',
      Workspaces: 'workspaces',
      Tabs: {
        screens: {
          Home: 'home',
          Tasks: 'tasks',
          Time: 'time',
          Team: 'team',
          Leave: 'leave',
          More: 'more',
        },
      },
      ...Object.fromEntries(stackedPaths),
    },
  },
};

import type { ScreenTable } from '../../navigation/screenTable';
import { LibraryScreen } from './LibraryScreen';

export type LibraryRoutes = { Library: undefined };

export const libraryScreens: ScreenTable<LibraryRoutes> = {
  Library: {
    component: LibraryScreen,
    title: 'library.title',
    path: 'library',
    managersOnly: true,
  },
};

import type { ScreenTable } from '../screenTable';
import { AssignListScreen } from './AssignListScreen';
import { LibraryScreen } from './LibraryScreen';
import { TemplatesScreen } from './TemplatesScreen';

export type LibraryRoutes = {
  Library: undefined;
  Templates: { businessType: string };
  /** `ids` are task ids, joined by commas. */
  AssignList: { ids?: string };
};

export const libraryScreens: ScreenTable<LibraryRoutes> = {
  Library: {
    component: LibraryScreen,
    title: 'library.title',
    path: 'library',
    managersOnly: true,
  },
  Templates: {
    component: TemplatesScreen,
    title: 'library.lists',
    path: 'library/:businessType',
    managersOnly: true,
  },
  AssignList: {
    component: AssignListScreen,
    title: 'library.choosePeople',
    path: 'library/assign',
    managersOnly: true,
  },
};

import type { ScreenTable } from '../../navigation/screenTable';
import { AnnouncementsScreen } from './AnnouncementsScreen';

export type AnnouncementRoutes = { Announcements: undefined };

export const announcementScreens: ScreenTable<AnnouncementRoutes> = {
  Announcements: {
    component: AnnouncementsScreen,
    title: 'announcements.title',
    path: 'announcements',
  },
};

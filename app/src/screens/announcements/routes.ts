import type { ScreenTable } from '../screenTable';
import { AnnouncementScreen } from './AnnouncementScreen';
import { AnnouncementsScreen } from './AnnouncementsScreen';
import { NewAnnouncementScreen } from './NewAnnouncementScreen';

export type AnnouncementRoutes = {
  Announcements: undefined;
  NewAnnouncement: undefined;
  Announcement: { id: string };
};

export const announcementScreens: ScreenTable<AnnouncementRoutes> = {
  Announcements: {
    component: AnnouncementsScreen,
    title: 'announcements.title',
    path: 'announcements',
  },
  NewAnnouncement: {
    component: NewAnnouncementScreen,
    title: 'announcements.new',
    path: 'announcements/new',
    managersOnly: true,
  },
  Announcement: {
    component: AnnouncementScreen,
    title: 'announcements.announcement',
    path: 'announcements/:id',
  },
};

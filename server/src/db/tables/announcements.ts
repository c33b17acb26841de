export interface AnnouncementTables {
  announcements: { id: string; workspaceId: string; body: string };
}

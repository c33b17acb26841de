export interface ShiftTables {
  shifts: { id: string; workspaceId: string; memberId: string };
}

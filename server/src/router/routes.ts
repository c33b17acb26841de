import type { Services } from '../context/services';
import { accountRoutes } from '../features/accounts/routes';
import { agendaRoutes } from '../features/agendas/routes';
import { announcementRoutes } from '../features/announcements/routes';
import { branchRoutes } from '../features/branches/routes';
import { healthRoutes } from '../features/health/routes';
import { inboxRoutes } from '../features/inbox/routes';
import { instanceRoutes } from '../features/instances/routes';
import { leaveRoutes } from '../features/leave/routes';
import { libraryRoutes } from '../features/library/routes';
import { memberRoutes } from '../features/members/routes';
import { newsRoutes } from '../features/news/routes';
import { noteRoutes } from '../features/notes/routes';
import { reminderRoutes } from '../features/reminders/routes';
import { reportRoutes } from '../features/reports/routes';
import { scheduleRoutes } from '../features/schedule/routes';
import { shiftRoutes } from '../features/shifts/routes';
import { summaryRoutes } from '../features/summary/routes';
import { taskRoutes } from '../features/tasks/routes';
import { telegramRoutes } from '../features/telegram/routes';
import { workspaceRoutes } from '../features/workspaces/routes';
import type { Api } from '../http/api';

const AREAS: ((api: Api, services: Services) => void | Promise<void>)[] = [
  accountRoutes,
  agendaRoutes,
  announcementRoutes,
  branchRoutes,
  healthRoutes,
  inboxRoutes,
  instanceRoutes,
  leaveRoutes,
  libraryRoutes,
  memberRoutes,
  newsRoutes,
  noteRoutes,
  reminderRoutes,
  reportRoutes,
  scheduleRoutes,
  shiftRoutes,
  summaryRoutes,
  taskRoutes,
  telegramRoutes,
  workspaceRoutes,
];

export async function addRoutes(api: Api, services: Services): Promise<void> {
  for (const addArea of AREAS) await addArea(api, services);
}

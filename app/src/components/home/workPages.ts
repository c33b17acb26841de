import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageSquare from 'lucide-react-native/icons/message-square';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import type { OpenWorkspace } from '../../contexts/workspace';

const WORK_PAGES = [
  {
    route: 'Schedule',
    icon: CalendarDays,
    tone: 'primary',
    title: 'schedule.title',
    help: 'home.scheduleHelp',
    managersOnly: false,
    aboutHours: true,
  },
  {
    route: 'Announcements',
    icon: Megaphone,
    tone: 'warning',
    title: 'announcements.title',
    help: 'home.announcementsHelp',
    managersOnly: false,
    aboutHours: false,
  },
  {
    route: 'Notes',
    icon: MessageSquare,
    tone: 'primary',
    title: 'notes.notes',
    help: 'notes.notesHelp',
    managersOnly: false,
    aboutHours: false,
  },
  {
    route: 'Reports',
    icon: ChartColumn,
    tone: 'success',
    title: 'reports.title',
    help: 'home.reportsHelp',
    managersOnly: true,
    aboutHours: false,
  },
  {
    route: 'LeaveRequests',
    icon: TreePalm,
    tone: 'away',
    title: 'home.leaveRequests',
    help: 'home.leaveRequestsHelp',
    managersOnly: true,
    aboutHours: true,
  },
] as const;

/** The pages that both Home's shortcuts and More lead this person to. */
export function workPages({ workspace, isManager }: OpenWorkspace): (typeof WORK_PAGES)[number][] {
  const allowed = WORK_PAGES.filter((page) => isManager || !page.managersOnly);
  return workspace.forClients ? allowed.filter((page) => !page.aboutHours) : allowed;
}

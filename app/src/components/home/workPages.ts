import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Megaphone from 'lucide-react-native/icons/megaphone';
import TreePalm from 'lucide-react-native/icons/tree-palm';

/** The pages that both Home's shortcuts and More lead to. */
export const WORK_PAGES = [
  {
    route: 'Schedule',
    icon: CalendarDays,
    tone: 'primary',
    title: 'schedule.title',
    help: 'home.scheduleHelp',
    managersOnly: false,
  },
  {
    route: 'Announcements',
    icon: Megaphone,
    tone: 'warning',
    title: 'announcements.title',
    help: 'home.announcementsHelp',
    managersOnly: false,
  },
  {
    route: 'Reports',
    icon: ChartColumn,
    tone: 'success',
    title: 'reports.title',
    help: 'home.reportsHelp',
    managersOnly: true,
  },
  {
    route: 'LeaveRequests',
    icon: TreePalm,
    tone: 'away',
    title: 'home.leaveRequests',
    help: 'home.leaveRequestsHelp',
    managersOnly: true,
  },
] as const;

import type { NavigationProp } from '@react-navigation/native';
import type { Day } from '@tikir/core/calendar/days';
import type { AlertSubject } from '@tikir/core/contract/messages';

type Navigator = Pick<NavigationProp<ReactNavigation.RootParamList>, 'navigate'>;

/** Goes to what a notification or an inbox message is about. */
export function openMessage(
  navigation: Navigator,
  { kind, instanceIds, day }: Omit<AlertSubject, 'workspaceId'>,
  today: Day,
  forNote = false,
): void {
  switch (kind) {
    case 'reminder':
    case 'sentBack':
      return navigation.navigate('Reminder', {
        ids: instanceIds.join(','),
        open: forNote ? 'note' : undefined,
      });
    case 'markedMissed':
    case 'problem':
    case 'reply':
      return navigation.navigate('Task', { id: instanceIds.join() });
    case 'followUp':
      return navigation.navigate('Inbox');
    case 'summary':
      return day && day < today
        ? navigation.navigate('Reports', { from: day, to: day })
        : navigation.navigate('Summary');
    case 'leaveRequested':
    case 'leaveWithdrawn':
      return navigation.navigate('LeaveRequests');
    case 'leaveDecided':
      return navigation.navigate('MyLeave');
    case 'hours':
      return navigation.navigate('Tabs', { screen: 'Time' });
    case 'announcement':
      return navigation.navigate('Announcements');
    case 'test':
      return navigation.navigate('ReminderSettings');
  }
}

import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { selectAgenda } from '../../store/selectors';
import { PasswordInvitation } from '../accounts/PasswordInvitation';
import { AlertsInvitation } from '../reminders/AlertsInvitation';

/** Things worth doing once, which can be put off. One shows at a time, and reminders come first. */
export function Invitations(): ReactNode {
  const agenda = useAppSelector(selectAgenda);
  const permission = useAppSelector(({ alerts }) => alerts.permission);
  const alertsPutOff = useAppSelector(({ account }) => account.alertsPutOff);
  // Until both are known, one invitation might be swapped for the other under the thumb.
  if (!agenda || !permission) return null;

  const wouldRing = agenda.tasks.some((task) => task.reminderTime) || agenda.summaryDays.length > 0;
  const asksForAlerts = wouldRing && permission === 'undetermined' && !alertsPutOff;
  return asksForAlerts ? <AlertsInvitation /> : <PasswordInvitation />;
}

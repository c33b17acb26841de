import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { hasExactAlarmSwitch } from '../../services/device/exactAlarms';
import { selectAgenda } from '../../store/selectors';
import { PasswordInvitation } from '../accounts/PasswordInvitation';
import { AlertsInvitation } from '../reminders/AlertsInvitation';
import { ExactAlarmsInvitation } from '../reminders/ExactAlarmsInvitation';

/** Things worth doing once, which can be put off. One shows at a time, and reminders come first. */
export function Invitations(): ReactNode {
  const agenda = useAppSelector(selectAgenda);
  const permission = useAppSelector(({ alerts }) => alerts.permission);
  const alertsPutOff = useAppSelector(({ account }) => account.alertsPutOff);
  const exactAlarmsOffered = useAppSelector(({ phone }) => phone.exactAlarmsOffered);
  // Until both are known, one invitation might be swapped for the other under the thumb.
  if (!agenda || !permission) return null;

  const hasReminders = agenda.tasks.some((task) => task.reminderTime);
  if (hasReminders || agenda.summaryDays.length > 0) {
    if (permission === 'undetermined' && !alertsPutOff)
      return <AlertsInvitation hasReminders={hasReminders} />;
    if (permission === 'granted' && hasExactAlarmSwitch() && !exactAlarmsOffered)
      return <ExactAlarmsInvitation />;
  }
  return <PasswordInvitation />;
}

import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { alertsPutOff } from '../../store/account';
import { askForAlerts } from '../../store/alerts/permission';
import { selectAgenda } from '../../store/selectors';
import { Invitation } from '../home/Invitation';

/** Says why, before the system asks, and only once there is something to ring for. */
export function AlertsInvitation(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const agenda = useAppSelector(selectAgenda);
  const mayAsk = useAppSelector(
    ({ alerts, account }) => alerts.permission === 'undetermined' && !account.alertsPutOff,
  );
  const hasReminders = agenda?.tasks.some((task) => task.reminderTime);
  if (!mayAsk || !(hasReminders || agenda?.summaryDays.length)) return null;

  const putOff = (): void => void dispatch(alertsPutOff());
  return (
    <Invitation
      icon={BellRing}
      title={t('reminders.askTitle')}
      help={t(hasReminders ? 'reminders.askWhy' : 'reminders.askWhyManager')}
      acceptLabel={t('reminders.allow')}
      onAccept={() => dispatch(askForAlerts()).then(putOff)}
      onPutOff={putOff}
    />
  );
}

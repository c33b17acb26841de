import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { askForAlerts } from '../../store/alerts/permission';
import { alertsPutOff } from '../../store/state/account';
import { Invitation } from '../common/Invitation';

/** Says why, before the system asks. A manager with no reminders has only the summary to ring for. */
export function AlertsInvitation({ hasReminders }: { hasReminders: boolean }): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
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

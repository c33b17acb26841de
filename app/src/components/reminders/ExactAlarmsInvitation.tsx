import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import type { ReactNode } from 'react';
import { useAppDispatch, useT } from '../../hooks/useStore';
import { openExactAlarmSwitch } from '../../services/device/exactAlarms';
import { exactAlarmsOffered } from '../../store/state/phone';
import { Invitation } from '../common/Invitation';

export function ExactAlarmsInvitation(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const finish = (): void => void dispatch(exactAlarmsOffered());
  return (
    <Invitation
      icon={AlarmClock}
      title={t('reminders.exactAlarms')}
      help={t('reminders.exactAlarmsHelp')}
      acceptLabel={t('reminders.openSwitch')}
      onAccept={() => openExactAlarmSwitch().finally(finish)}
      onPutOff={finish}
    />
  );
}

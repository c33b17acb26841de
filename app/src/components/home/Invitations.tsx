import type { ReactNode } from 'react';
import { useAppSelector } from '../../hooks/useStore';
import { hasExactAlarmSwitch } from '../../services/device/exactAlarms';
import { useTelegramStatusQuery } from '../../store/api/telegram';
import { selectAgenda } from '../../store/state/selectors';
import { PasswordInvitation } from '../accounts/PasswordInvitation';
import { AlertsInvitation } from '../reminders/AlertsInvitation';
import { ExactAlarmsInvitation } from '../reminders/ExactAlarmsInvitation';
import { TelegramInvitation } from '../reminders/TelegramInvitation';

/** Things worth doing once, which can be put off. One shows at a time, and reminders come first. */
export function Invitations(): ReactNode {
  const agenda = useAppSelector(selectAgenda);
  const permission = useAppSelector(({ alerts }) => alerts.permission);
  const alertsPutOff = useAppSelector(({ account }) => account.alertsPutOff);
  const exactAlarmsOffered = useAppSelector(({ phone }) => phone.exactAlarmsOffered);
  const telegramPutOff = useAppSelector(({ account }) => account.telegramPutOff);
  const needsPassword = useAppSelector(
    ({ account }) => account.details?.passwordIsTemporary && !account.passwordPutOff,
  );
  const telegram = useTelegramStatusQuery(undefined, { skip: telegramPutOff });
  // Until all are known, one invitation might be swapped for another under the thumb.
  if (!agenda || !permission || telegram.isLoading) return null;

  const offersTelegram = !telegramPutOff && telegram.currentData?.state === 'unlinked';
  const inBrowser = permission === 'unsupported';

  const hasReminders = agenda.tasks.some((task) => task.reminderTime);
  if (hasReminders || agenda.summaryDays.length > 0) {
    if (permission === 'undetermined' && !alertsPutOff)
      return <AlertsInvitation hasReminders={hasReminders} />;
    if (permission === 'granted' && hasExactAlarmSwitch() && !exactAlarmsOffered)
      return <ExactAlarmsInvitation />;
  }
  if (offersTelegram && (inBrowser || !needsPassword))
    return <TelegramInvitation inBrowser={inBrowser} />;
  return <PasswordInvitation />;
}

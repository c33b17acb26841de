import { testReminderText } from '@tikir/core/reminders/wording';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { useDevice } from '../../contexts/device';
import { useWorkspace } from '../../contexts/workspace';
import { useAppSelector, useT } from '../../hooks/useStore';
import { showFailure, showNotice } from '../../services/notices';
import { ringsItself } from '../../store/alerts/replan';
import { useSendTestReminderMutation } from '../../store/api/reminders';
import { Button } from '../common/Button';

/** Tries every way that a real reminder would take. */
export function TestReminderButton(): ReactNode {
  const t = useT();
  const { alerts } = useDevice();
  const open = useWorkspace();
  const isLocal = useAppSelector((state) => ringsItself(state, open));
  const [sendTest, { isLoading }] = useSendTestReminderMutation();

  const test = async (): Promise<void> => {
    if (isLocal) await alerts.ringTest(testReminderText(t, open.workspace.name));
    await sendTest().unwrap();
    showNotice({ text: t(isLocal ? 'reminders.testOnPhone' : 'reminders.testInInbox') });
  };
  return (
    <Button
      label={t('reminders.test')}
      icon={BellRing}
      busy={isLoading}
      onPress={() => test().catch(showFailure)}
    />
  );
}

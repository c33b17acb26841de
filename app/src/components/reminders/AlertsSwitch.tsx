import type { ReactNode } from 'react';
import { useWorkspace } from '../../contexts/workspace';
import { useAppSelector, useT } from '../../hooks/useStore';
import { showFailure } from '../../services/notices';
import { useSetPushMutation } from '../../store/api/reminders';
import { Card } from '../common/Card';
import { SwitchField } from '../fields/SwitchField';

export function AlertsSwitch(): ReactNode {
  const t = useT();
  const { pushEnabled } = useWorkspace().member;
  const isPushedTo = useAppSelector(({ account }) => account.details?.push === 'registered');
  const [setPush] = useSetPushMutation();
  const how = isPushedTo ? 'reminders.ringsByPush' : 'reminders.ringsItself';
  return (
    <Card>
      <SwitchField
        label={t('reminders.phoneAlerts')}
        help={t(pushEnabled ? how : 'reminders.phoneAlertsOff')}
        value={pushEnabled}
        onChange={(isOn) => setPush({ pushEnabled: isOn }).unwrap().catch(showFailure)}
      />
    </Card>
  );
}

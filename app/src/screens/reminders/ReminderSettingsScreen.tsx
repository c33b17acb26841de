import { useNavigation } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { Banner } from '../../components/common/Banner';
import { MenuGroup } from '../../components/common/MenuGroup';
import { MenuRow } from '../../components/common/MenuRow';
import { Screen } from '../../components/frames/Screen';
import { AlertsOffBanner } from '../../components/reminders/AlertsOffBanner';
import { AlertsSwitch } from '../../components/reminders/AlertsSwitch';
import { DeliveryLogRow } from '../../components/reminders/DeliveryLogRow';
import { TestReminderButton } from '../../components/reminders/TestReminderButton';
import { useWorkspace } from '../../contexts/workspace';
import { useAppSelector, useT } from '../../hooks/useStore';
import { hasBatterySetting, openBatterySetting } from '../../services/device/batterySetting';
import { hasExactAlarmSwitch, openExactAlarmSwitch } from '../../services/device/exactAlarms';

export function ReminderSettingsScreen(): ReactNode {
  const t = useT();
  const navigation = useNavigation();
  const { workspace, isManager } = useWorkspace();
  const permission = useAppSelector(({ alerts }) => alerts.permission);
  return (
    <Screen footer={<TestReminderButton />}>
      <AlertsOffBanner />
      {permission === 'unsupported' && (
        <Banner tone="primary" icon={Globe} text={t('reminders.inBrowser')} />
      )}
      {permission === 'granted' && <AlertsSwitch />}
      <MenuGroup>
        {hasExactAlarmSwitch() && (
          <MenuRow
            icon={AlarmClock}
            title={t('reminders.exactAlarms')}
            help={t('reminders.exactAlarmsHelp')}
            onPress={openExactAlarmSwitch}
          />
        )}
        {hasBatterySetting() && (
          <MenuRow
            icon={BatteryMedium}
            title={t('device.battery')}
            help={t('device.batteryHelp')}
            onPress={openBatterySetting}
          />
        )}
        {isManager && (
          <MenuRow
            icon={Clock}
            title={t('accounts.summaryTime')}
            help={workspace.summaryTime}
            onPress={() => navigation.navigate('WorkspaceSettings')}
          />
        )}
        <DeliveryLogRow />
      </MenuGroup>
    </Screen>
  );
}

import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { askForAlerts } from '../../store/alerts/permission';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

/** Shows while the phone may not ring, with the way to allow it. */
export function AlertsOffBanner(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const permission = useAppSelector(({ alerts }) => alerts.permission);
  if (permission !== 'denied' && permission !== 'undetermined') return null;

  const wayOn =
    permission === 'denied'
      ? { label: t('reminders.openSettings'), onPress: () => Linking.openSettings() }
      : { label: t('reminders.askTitle'), onPress: () => dispatch(askForAlerts()) };
  return (
    <Banner tone="warning" icon={BellOff} text={t('reminders.denied')}>
      <Button tone="warning" {...wayOn} />
    </Banner>
  );
}

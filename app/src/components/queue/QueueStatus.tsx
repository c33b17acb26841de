import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Info from 'lucide-react-native/icons/info';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppDispatch, useAppSelector, useT } from '../../hooks/useStore';
import { selectRefused, selectWaiting, selectWorkspaceId } from '../../store/state/selectors';
import { warningRead } from '../../store/state/warnings';
import { GUTTER, TOUCH_SIZE, type Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column, Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

function Strip({
  icon,
  tone,
  text,
  children,
}: PropsWithChildren<{ icon: LucideIcon; tone: Tone; text: string }>): ReactNode {
  const backgroundColor = useTheme().tones[tone].wash;
  return (
    <Row style={[styles.strip, { backgroundColor }]}>
      <Icon of={icon} tone={tone} size={18} />
      <Column fill>
        <Text variant="quiet" tone={tone} aria-live="polite">
          {text}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

/** Whatever the person should know about what they did: beaten to a task, refused, or offline. */
export function QueueStatus(): ReactNode {
  const t = useT();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isOnTheList = useRoute().name === 'NotSent';
  const [warning] = useAppSelector(({ warnings }) => warnings);
  const count = useAppSelector((state) => selectRefused(state).length);
  const waiting = useAppSelector((state) => selectWaiting(state).length);
  const isStalled = useAppSelector(({ queue }) => queue.stalls > 0);
  const online = useAppSelector(({ session }) => session.online);
  const workspaceId = useAppSelector(selectWorkspaceId);

  if (!useIsFocused() || !workspaceId) return null;
  return (
    <>
      {warning ? (
        <Strip icon={Info} tone="warning" text={warning}>
          <Button
            label={t('common.ok')}
            look="plain"
            tone="warning"
            onPress={() => dispatch(warningRead(warning))}
          />
        </Strip>
      ) : null}
      {count > 0 && !isOnTheList && (
        <Touchable onPress={() => navigation.navigate('NotSent')}>
          <Strip icon={CircleAlert} tone="danger" text={t('queue.notSentCount', { count })}>
            <Icon of={ChevronRight} tone="danger" />
          </Strip>
        </Touchable>
      )}
      {!online && (
        <Strip
          icon={WifiOff}
          tone="neutral"
          text={waiting > 0 ? t('queue.offlineWaiting', { count: waiting }) : t('queue.offline')}
        />
      )}
      {online && isStalled && waiting > 0 && (
        <Strip icon={CloudUpload} tone="neutral" text={t('queue.waiting', { count: waiting })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { minHeight: TOUCH_SIZE, paddingHorizontal: GUTTER, paddingVertical: 6 },
});

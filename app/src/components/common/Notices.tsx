import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useRef, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useAppSelector } from '../../hooks/useStore';
import { hideNotice, type Notice } from '../../services/notices';
import { selectRefused } from '../../store/state/selectors';
import { COLUMN_WIDTH, darkTheme, GUTTER, lightTheme, RADIUS } from '../../theme/themes';
import { ThemeContext, useTheme } from '../../theme/useTheme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

const ABOVE_TABS = 72;

function NoticeCard({ text, tone, action }: Notice): ReactNode {
  // The opposite theme, so that it stands out from the cards behind it.
  const theme = useTheme().dark ? lightTheme : darkTheme;
  const online = useAppSelector(({ session }) => session.online);
  useEffect(() => AccessibilityInfo.announceForAccessibility(text), [text]);

  // "Done", with its Undo, must not cover the news that a colleague was first, or that it was refused.
  const warningCount = useAppSelector(
    (state) => state.warnings.length + selectRefused(state).length,
  );
  const lastCount = useRef(warningCount);
  useEffect(() => {
    if (action && warningCount > lastCount.current) hideNotice();
    lastCount.current = warningCount;
  }, [action, warningCount]);

  const act = (): void => {
    hideNotice();
    action?.onPress();
  };
  return (
    <ThemeContext value={theme}>
      <Row
        role="status"
        style={[
          styles.notice,
          { backgroundColor: theme.card },
          !online && styles.aboveOfflineStrip,
        ]}
      >
        <Icon of={tone === 'success' ? CircleCheck : CircleAlert} tone={tone} />
        <Column fill style={styles.text}>
          <Text variant="label" numberOfLines={action ? 2 : undefined}>
            {text}
          </Text>
        </Column>
        {action && <Button label={action.label} look="plain" onPress={act} style={styles.action} />}
      </Row>
    </ThemeContext>
  );
}

const config: ToastConfig = {
  notice: ({ isVisible, props }) => isVisible && <NoticeCard {...props} />,
};

/** Where `showNotice` shows. */
export function Notices(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast config={config} type="notice" position="bottom" bottomOffset={bottom + ABOVE_TABS} />
  );
}

const styles = StyleSheet.create({
  notice: {
    width: '92%',
    maxWidth: COLUMN_WIDTH - 2 * GUTTER,
    minHeight: 52,
    paddingHorizontal: 16,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.3)',
  },
  aboveOfflineStrip: { marginBottom: 52 },
  text: { paddingVertical: 10 },
  action: { marginRight: -12 },
});

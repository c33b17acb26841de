import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSlidingSheet } from '../../hooks/useSlidingSheet';
import { useT } from '../../hooks/useStore';
import { COLUMN_WIDTH, GUTTER, LARGEST_HEADER_TEXT, RADIUS } from '../../theme/themes';
import { themedStyles } from '../../theme/useTheme';
import { ErrorsInView } from './ErrorsInView';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** Buttons that stay in view, above the keyboard. */
  footer?: ReactNode;
  /** False when the children are a list that scrolls by itself. */
  scrolls?: boolean;
  /** For a form: how often it has been submitted. */
  attempts?: number;
}

/** A sheet's text field comes last, so its end is what must stay in view above the keyboard. */
function Content({ attempts = 0, children }: Pick<Props, 'attempts' | 'children'>): ReactNode {
  const styles = useStyles();
  const view = useRef<ScrollView>(null);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => view.current?.scrollToEnd());
    return () => subscription.remove();
  }, []);
  return (
    <ScrollView ref={view} keyboardShouldPersistTaps="handled">
      <ErrorsInView scroller={view} attempts={attempts} style={styles.content}>
        {children}
      </ErrorsInView>
    </ScrollView>
  );
}

/** A bottom sheet. It is open for as long as it is rendered. */
export function Sheet({
  title,
  onClose,
  footer,
  scrolls = true,
  attempts,
  children,
}: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  const { swipe, position } = useSlidingSheet(onClose);

  // Or a sheet that was left open would cover the screen that a notification opens.
  if (!useIsFocused()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      onRequestClose={onClose}
      aria-label={title}
    >
      {/* On Android a modal is a window of its own, which the app's gesture root doesn't reach. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { paddingTop: insets.top + 16 }]}
        >
          <Touchable
            role={undefined}
            accessible={false}
            tabIndex={-1}
            rippleColor="transparent"
            underlayColor="transparent"
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom + 12 }, position]}>
            <GestureDetector gesture={swipe}>
              <View collapsable={false}>
                <View style={styles.grip} />
                <Row style={styles.header}>
                  <Column fill style={styles.title}>
                    <Text
                      variant="section"
                      numberOfLines={3}
                      maxFontSizeMultiplier={LARGEST_HEADER_TEXT}
                    >
                      {title}
                    </Text>
                  </Column>
                  <IconButton icon={X} label={t('common.close')} onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            {scrolls ? <Content attempts={attempts}>{children}</Content> : children}
            {footer && (
              <Column gap={4} style={styles.footer}>
                {footer}
              </Column>
            )}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((theme) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: theme.backdrop,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: theme.card,
  },
  grip: {
    position: 'absolute',
    top: 6,
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: 2,
    opacity: 0.4,
    backgroundColor: theme.quiet,
  },
  header: {
    paddingLeft: GUTTER,
    paddingRight: 8,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: theme.border,
  },
  title: { paddingVertical: 8 },
  content: { gap: 12, paddingHorizontal: GUTTER, paddingVertical: 16 },
  footer: { paddingHorizontal: GUTTER },
}));

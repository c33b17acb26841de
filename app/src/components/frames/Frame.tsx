import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER } from '../../theme/themes';
import { AddButton, type AddAction } from '../common/AddButton';
import { QueueStatus } from '../queue/QueueStatus';
import { Footer } from './Footer';

export interface FrameProps {
  /** The round add button, if the screen has one. */
  add?: AddAction;
  /** The main action, fixed under the content. */
  footer?: ReactNode;
}

/** What surrounds a screen's scrolling content. */
export function Frame({ add, footer, children }: PropsWithChildren<FrameProps>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const isAboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <View style={[styles.fill, { paddingBottom: isAboveTabs ? 0 : bottom }]}>
      <View style={styles.fill}>
        {children}
        {add && <AddButton {...add} />}
      </View>
      {/* At the foot, so that no row slides under the thumb when the signal drops. */}
      <QueueStatus />
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

export const contentStyles = StyleSheet.create({
  // The last row can be scrolled clear of the add button and of a notice.
  content: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 16, paddingBottom: 88 },
});

const styles = StyleSheet.create({ fill: { flex: 1 } });

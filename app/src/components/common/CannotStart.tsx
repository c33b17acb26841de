import { hide as hideSplash } from 'expo-splash-screen';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { GUTTER } from '../../theme/themes';
import { EmptyState } from './EmptyState';

/** Takes the place of every screen, and says why. */
export function CannotStart(props: ComponentProps<typeof EmptyState>): ReactNode {
  return (
    <SafeAreaView style={styles.page} onLayout={hideSplash}>
      <ScrollView contentContainerStyle={styles.centre}>
        <EmptyState tone="danger" {...props} />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  centre: { flexGrow: 1, justifyContent: 'center', padding: GUTTER },
});

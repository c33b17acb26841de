import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FormStatus } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { GUTTER } from '../../theme/themes';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { ErrorsInView } from '../common/ErrorsInView';
import { DiscardGuard } from './DiscardGuard';
import { Footer } from './Footer';

interface Props extends PropsWithChildren {
  form: FormStatus;
  submitLabel?: string;
}

/** A form whose button rides above the keyboard, and which asks before it loses what was typed. */
export function FormScreen({ form, submitLabel, children }: Props): ReactNode {
  const t = useT();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  return (
    <View style={[styles.fill, { paddingBottom: bottom }]}>
      <KeyboardAwareScrollView
        ref={scroller}
        bottomOffset={footerHeight + GUTTER}
        keyboardShouldPersistTaps="handled"
      >
        <ErrorsInView scroller={scroller} attempts={form.attempts} style={styles.fields}>
          {children}
        </ErrorsInView>
      </KeyboardAwareScrollView>
      <KeyboardStickyView offset={{ opened: bottom }}>
        <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          <Banner text={form.error} />
          <Button
            label={submitLabel ?? t('common.save')}
            busy={form.saving}
            onPress={form.submit}
          />
        </Footer>
      </KeyboardStickyView>
      <DiscardGuard when={form.hasUnsavedChanges} />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, fields: { gap: 20, padding: GUTTER } });

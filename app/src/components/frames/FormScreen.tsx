import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { FormStatus } from '../../hooks/useSchemaForm';
import { useT } from '../../hooks/useStore';
import { GUTTER } from '../../theme/themes';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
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
  return (
    <View style={[styles.fill, { paddingBottom: bottom }]}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + GUTTER}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fields}
      >
        {children}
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

import type { InstanceState } from '@tikir/core/contract/instances';
import type { Figure } from '@tikir/core/reports/overview';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../common/Icon';
import { Row } from '../common/Layout';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface Props {
  figure: Figure;
  isTotal?: boolean;
  /** Whose figure it is, for a screen reader. */
  name?: string;
  onOpen?: (state: InstanceState) => void;
  style: StyleProp<ViewStyle>;
}

/** A figure under its label. It is a button when there are lines behind it. */
export function FigureCell({ figure, isTotal, name, onOpen, style }: Props): ReactNode {
  const { label, text, tone, state } = figure;
  const open = onOpen && state && text !== '0' ? () => onOpen(state) : undefined;
  const spoken = [`${label}: ${text}`, name].filter(Boolean).join(', ');
  const words = (
    <>
      <Text variant="quiet" style={!isTotal && styles.smallLabel}>
        {label}
      </Text>
      <Row gap={0}>
        <Text variant="row" tone={tone} style={isTotal && styles.total}>
          {text}
        </Text>
        {open && <Icon of={ChevronRight} size={14} />}
      </Row>
    </>
  );

  return open ? (
    <Touchable aria-label={spoken} onPress={open} style={style}>
      {words}
    </Touchable>
  ) : (
    <View accessible role="group" aria-label={spoken} style={style}>
      {words}
    </View>
  );
}

const styles = StyleSheet.create({
  smallLabel: { fontSize: 12 },
  total: { fontSize: 18, fontWeight: '700' },
});

import type { Day } from '@tikir/core/calendar/days';
import type { InstanceState } from '@tikir/core/contract/instances';
import { isBehind } from '@tikir/core/instances/standing';
import { STATE_TONES } from '@tikir/core/reports/taskOverview';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TaskLine } from '../../hooks/taskLines';
import type { Tone } from '../../theme/themes';
import { useTheme } from '../../theme/useTheme';
import { Icon } from '../common/Icon';
import { isOwed } from './describeLine';

const STATE_ICONS: Partial<Record<InstanceState, LucideIcon>> = {
  done: Check,
  unable: Minus,
  missed: X,
  excused: TreePalm,
};

export function toneOf({ instance, standing }: TaskLine, today: Day): Tone {
  if (isOwed(instance, today)) return isBehind(standing) ? 'danger' : 'primary';
  return instance.outOfRange ? 'warning' : STATE_TONES[instance.state];
}

/** An empty ring while a task is open, and a filled one with the state's icon after that. */
export function StateCircle({ state, tone }: { state: InstanceState; tone: Tone }): ReactNode {
  const { ink } = useTheme().tones[tone];
  const icon = STATE_ICONS[state];
  return (
    <View style={[styles.circle, { borderColor: ink }, icon && { backgroundColor: ink }]}>
      {icon && <Icon of={icon} tone="onInk" size={18} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: 30,
    height: 30,
    borderRadius: 15,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

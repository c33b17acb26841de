import type { Cell } from '@tikir/core/contract/schedule';
import { describeCell } from '@tikir/core/schedule/describeCell';
import { formatDayWithWeekday } from '@tikir/core/text/format';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useT } from '../../hooks/useStore';
import { LARGEST_GRID_TEXT } from '../../theme/themes';
import { themedStyles, useTheme } from '../../theme/useTheme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { CELL_TONES } from './cellTones';

interface Props {
  name: string;
  cell: Cell;
  onPress: () => void;
}

function Tile({ cell }: { cell: Cell }): ReactNode {
  const t = useT();
  const styles = useStyles();
  const { tones } = useTheme();
  if (cell.kind === 'empty') {
    return (
      <View style={[styles.tile, styles.empty]}>
        <Icon of={Plus} size={16} />
      </View>
    );
  }
  const tone = CELL_TONES[cell.kind];
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].wash }]}>
      <Text
        variant="badge"
        tone={tone}
        centred
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={LARGEST_GRID_TEXT}
      >
        {cell.kind === 'hours' ? `${cell.start}\n${cell.end}` : describeCell(t, cell)}
      </Text>
    </View>
  );
}

export function GridCell({ name, cell, onPress }: Props): ReactNode {
  const t = useT();
  const styles = useStyles();
  const label = `${name}, ${formatDayWithWeekday(t, cell.date)}: ${describeCell(t, cell)}`;
  if (cell.kind === 'onLeave') {
    return (
      <View accessible role="img" aria-label={label} style={styles.column}>
        <Tile cell={cell} />
      </View>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.column}>
      <Tile cell={cell} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  column: { flex: 1, padding: 1.5 },
  tile: {
    minHeight: 46,
    paddingHorizontal: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
  },
  empty: { borderWidth: 1, borderStyle: 'dashed', borderColor: theme.fieldBorder },
}));

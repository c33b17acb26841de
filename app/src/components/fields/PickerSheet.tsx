import { matchesSearch } from '@tikir/core/text/letters';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../hooks/useStore';
import { GUTTER } from '../../theme/themes';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Column } from '../common/Layout';
import { NoMatches } from '../common/NoMatches';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import type { Option } from './ChoiceField';
import { MOST_WITHOUT_SEARCH, SearchBox } from './SearchBox';
import { SheetList } from './SheetList';

interface Props<Value> {
  title: string;
  options: Option<Value>[];
  chosen: Value[];
  /** Whether more than one may be chosen. */
  many?: boolean;
  onPick: (value: Value) => void;
  onClose: () => void;
}

export function PickerSheet<Value>({
  title,
  options,
  chosen,
  many,
  onPick,
  onClose,
}: Props<Value>): ReactNode {
  const t = useT();
  const [search, setSearch] = useState('');
  const isLong = options.length > MOST_WITHOUT_SEARCH;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      scrolls={false}
      footer={many && <Button label={t('common.ok')} onPress={onClose} />}
    >
      {isLong && (
        <View style={styles.search}>
          <SearchBox label={t('common.search')} value={search} onChange={setSearch} />
        </View>
      )}
      <SheetList
        items={options.filter(({ label, keywords = '' }) =>
          matchesSearch(`${label} ${keywords}`, search),
        )}
        keyOf={({ value }) => String(value)}
        style={isLong && styles.long}
        empty={<NoMatches />}
        render={({ value, label, help }) => (
          <Touchable
            role={many ? 'checkbox' : 'radio'}
            aria-checked={chosen.includes(value)}
            onPress={() => onPick(value)}
            style={styles.option}
          >
            <Column gap={0} fill>
              <Text>{label}</Text>
              {help ? <Text variant="quiet">{help}</Text> : null}
            </Column>
            {chosen.includes(value) && <Icon of={Check} tone="primary" />}
          </Touchable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  // A set height, so that the sheet doesn't jump as the search narrows.
  long: { height: 420 },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
});

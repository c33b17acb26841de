import { splitName } from '@tikir/core/accounts/splitName';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useWorkspace } from '../../contexts/workspace';
import { useAppSelector } from '../../hooks/useStore';
import { selectMemberships } from '../../store/state/selectors';
import { LARGEST_HEADER_TEXT } from '../../theme/themes';
import { Column } from '../common/Layout';
import { Text } from '../common/Text';

// About what one line of the header holds on a small phone.
const SHORT_NAME = 15;

/** The open workspace's name. A long one leads with what tells it from the person's other branches. */
export function WorkspaceName(): ReactNode {
  const { id, name } = useWorkspace().workspace;
  const otherNames = useAppSelector(selectMemberships)
    .filter(({ workspace }) => workspace.id !== id)
    .map(({ workspace }) => workspace.name);
  const isLong = name.length > SHORT_NAME;
  const { shared, own } = splitName(name, isLong ? otherNames : []);

  return (
    <Column gap={0} style={styles.box}>
      {shared !== '' && (
        <Text variant="quiet" numberOfLines={1} maxFontSizeMultiplier={LARGEST_HEADER_TEXT}>
          {shared}
        </Text>
      )}
      <Text
        variant="row"
        numberOfLines={2}
        maxFontSizeMultiplier={LARGEST_HEADER_TEXT}
        style={[styles.name, isLong && styles.long]}
      >
        {own}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  box: { flexShrink: 1, marginLeft: 8 },
  name: { fontSize: 20, fontWeight: '700' },
  long: { fontSize: 17 },
});

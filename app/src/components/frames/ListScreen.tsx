import type { ReactElement, ReactNode } from 'react';
import { FlatList } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { Column } from '../common/Layout';
import { contentStyles, Frame, type FrameProps } from './Frame';

export interface ListFrameProps extends FrameProps {
  /** Scrolls with the list, above it. */
  header?: ReactNode;
  /** Scrolls with the list, below it. */
  afterItems?: ReactElement;
  /** Shown when there are no items: an `EmptyState`, or `Waiting`. */
  empty?: ReactElement | null;
}

interface Props<Item> extends ListFrameProps {
  items: Item[];
  keyOf: (item: Item) => string;
  render: (item: Item) => ReactElement;
  /** Loads the next page. */
  onEndReached?: () => void;
}

export function ListScreen<Item>({
  items,
  keyOf,
  render,
  header,
  afterItems,
  empty,
  onEndReached,
  ...frame
}: Props<Item>): ReactNode {
  return (
    <Frame {...frame}>
      <FlatList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => render(item)}
        ListHeaderComponent={header ? <Column>{header}</Column> : null}
        ListFooterComponent={afterItems}
        ListEmptyComponent={empty}
        onEndReached={onEndReached}
        contentContainerStyle={contentStyles.content}
        refreshControl={usePullToRefresh()}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        automaticallyAdjustKeyboardInsets
        tabIndex={0}
      />
    </Frame>
  );
}

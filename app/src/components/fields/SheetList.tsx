import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { SheetListProps } from './sheetListProps';

/** A list that scrolls inside a sheet. */
export function SheetList<Item>({
  items,
  keyOf,
  render,
  empty,
  style,
}: SheetListProps<Item>): ReactNode {
  return (
    <FlatList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => render(item)}
      ListEmptyComponent={empty}
      keyboardShouldPersistTaps="handled"
      style={style}
    />
  );
}

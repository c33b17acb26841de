import { Fragment, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { SheetListProps } from './sheetListProps';

/** In a browser, a FlatList in a sheet takes itself for part of the screen's list, and won't scroll. */
export function SheetList<Item>({
  items,
  keyOf,
  render,
  empty,
  style,
}: SheetListProps<Item>): ReactNode {
  return (
    <ScrollView style={style}>
      {items.length === 0 && empty}
      {items.map((item) => (
        <Fragment key={keyOf(item)}>{render(item)}</Fragment>
      ))}
    </ScrollView>
  );
}

import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface SheetListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  render: (item: Item) => ReactElement;
  empty: ReactElement;
  style: StyleProp<ViewStyle>;
}

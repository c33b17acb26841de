import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { contentStyles, Frame, type FrameProps } from './Frame';

/** A screen of a few cards. A list that can grow belongs in a `ListScreen`. */
export function Screen({ children, ...frame }: PropsWithChildren<FrameProps>): ReactNode {
  return (
    <Frame {...frame}>
      <ScrollView
        contentContainerStyle={contentStyles.content}
        refreshControl={usePullToRefresh()}
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
      >
        {children}
      </ScrollView>
    </Frame>
  );
}

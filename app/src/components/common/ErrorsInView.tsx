import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactNode,
  type RefObject,
} from 'react';
import { View, type ScrollView, type ViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { GUTTER } from '../../theme/themes';

const RevealContext = createContext<(field: View) => void>(() => {});

interface Props extends ViewProps {
  scroller: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  attempts: number;
}

/** A scrolling form's content. After each attempt to save, it scrolls to the first field that is wrong. */
export function ErrorsInView({ scroller, attempts, ...view }: Props): ReactNode {
  const content = useRef<View>(null);
  const revealedAt = useRef(0);
  const animated = !useReducedMotion();

  // Fields call this from top to bottom, so an attempt's first call is its first error.
  const reveal = useCallback(
    (field: View) => {
      if (revealedAt.current === attempts || !content.current) return;
      revealedAt.current = attempts;
      field.measureLayout(content.current, (_left, top) =>
        scroller.current?.scrollTo({ y: top - GUTTER, animated }),
      );
    },
    [scroller, attempts, animated],
  );

  return (
    <RevealContext value={reveal}>
      <View ref={content} collapsable={false} {...view} />
    </RevealContext>
  );
}

/** The ref for a field's view, by which it is scrolled to when it is wrong. */
export function useErrorInView(error: string | undefined): RefObject<View | null> {
  const field = useRef<View>(null);
  const reveal = useContext(RevealContext);
  useEffect(() => {
    if (error && field.current) reveal(field.current);
  }, [error, reveal]);
  return field;
}

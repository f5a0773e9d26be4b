import { createContext, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATION_MS, SIZE, SPACE } from '@/design/metrics';

import { useBottomMargin, useContentMargin } from './contentLayout';

/** Scrolls the enclosing page to its top, where its strip is. */
export const ScrollToTopContext = createContext<() => void>(() => undefined);

function isNearEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y - layoutMeasurement.height < SIZE.pageEndDistance;
}

interface PageScrollViewProps {
  /** The page returns to its top when this changes. */
  readonly resetKey?: string;
  readonly hasFooter: boolean;
  /** Called for each scroll event near the end of the page. */
  readonly onEndReached?: () => void;
  readonly children: ReactNode;
}

export function PageScrollView({
  resetKey,
  hasFooter,
  onEndReached,
  children,
}: PageScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const isMotionReduced = useReducedMotion();
  const bottomMargin = useBottomMargin();
  const contentPadding = {
    paddingHorizontal: useContentMargin(),
    paddingBottom: SPACE.xs + (hasFooter ? 0 : bottomMargin),
  };
  const scrollToTop = (): void =>
    scrollViewRef.current?.scrollTo({ y: 0, animated: !isMotionReduced });

  useLayoutEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      scrollEventThrottle={DURATION_MS.scrollEvent}
      onScroll={onEndReached && (({ nativeEvent }) => isNearEnd(nativeEvent) && onEndReached())}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentPadding]}
    >
      <ScrollToTopContext value={scrollToTop}>{children}</ScrollToTopContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACE.md },
});

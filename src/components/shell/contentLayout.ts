import { createContext, useContext } from 'react';
import { useWindowDimensions, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZE, SPACE } from '@/design/metrics';

/** True inside the scrolling column that sits beside a pinned strip in landscape. */
export const SideColumnContext = createContext(false);

/** The side margin that centres the content column and keeps it clear of a notch. */
export function useContentMargin(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  if (useContext(SideColumnContext)) return SPACE.lg;
  return Math.max(insets.left, insets.right, (width - SIZE.contentMaxWidth) / 2) + SPACE.lg;
}

/** The distance from the bottom edge to the tab bar or a footer. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACE.md);
}

/** The contentContainerStyle of a tab's ScrollView or FlashList: it ends above the tab bar. */
export function useTabContentPadding(): ViewStyle {
  return {
    paddingTop: useIsTallWindow() ? SPACE.md : SPACE.sm,
    paddingHorizontal: useContentMargin(),
    paddingBottom: useBottomMargin() + SIZE.tabBar + SPACE.sm,
  };
}

/** How many columns of minColumnWidth, scaled with the system's text size, fit the content. */
export function useColumnCount(minColumnWidth: number, maxColumnCount: number): number {
  const { width, fontScale } = useWindowDimensions();
  const outerWidth = useContext(SideColumnContext) ? SIZE.sideColumn : width;
  const contentWidth = outerWidth - 2 * useContentMargin();
  const fittingCount = Math.floor(contentWidth / (minColumnWidth * fontScale));
  return Math.min(Math.max(fittingCount, 1), maxColumnCount);
}

/** True in a window so short that a strip takes most of its height. */
export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return height < SIZE.shortWindowHeight && width > SIZE.wideWindowWidth;
}

/** False on a small phone, in landscape, and wherever the system's bars take the difference. */
export function useIsTallWindow(): boolean {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return height - insets.top - insets.bottom >= SIZE.tallSafeHeight;
}

/** For a title under a pinned strip, where a short window has no room for a second line. */
export function useTitleVariant(): 'title' | 'heading' {
  return useIsTallWindow() ? 'title' : 'heading';
}

import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  useBottomMargin,
  useIsLandscapePhone,
  useIsTallWindow,
} from '@/components/shell/contentLayout';
import { SIZE, SPACE } from '@/design/metrics';

/** What the window leaves for a question's strip once its answers and main action are in view. */
export function usePinnedStripHeight(): number {
  const { height } = useWindowDimensions();
  const bodyHeight = height - useSafeAreaInsets().top - SIZE.sessionHeader - useBottomMargin();
  const answersHeight = useIsTallWindow() ? SIZE.tallAnswerArea : SIZE.shortAnswerArea;
  const footerHeight = SPACE.sm + SIZE.button;
  return useIsLandscapePhone() ? bodyHeight : bodyHeight - answersHeight - footerHeight;
}

import type { ReactElement } from 'react';

import { PointList } from '@/components/controls/PointList';
import { MODE_ICONS } from '@/constants/modeText';
import { REVIEW_TEXT } from '@/constants/reviewText';
import { countDaysUntilReview, listDueRhythms } from '@/progress/todaysReview';
import { useAppStore } from '@/state/appStoreContext';

/** When the next review is, and what is still due. */
export function ReviewOutcome(): ReactElement | null {
  const daysUntilReview = useAppStore(countDaysUntilReview);
  const dueCount = useAppStore((state) => listDueRhythms(state).length);
  if (daysUntilReview === null) return null;
  const heading = REVIEW_TEXT.formatNextReview(daysUntilReview);
  const body = REVIEW_TEXT.formatRemainder(dueCount);
  return <PointList points={[{ icon: MODE_ICONS.dueReview, heading, body }]} />;
}

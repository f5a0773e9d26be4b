import type { ReactElement } from 'react';

import { PointList } from '@/components/controls/PointList';
import { DUE_REVIEW_TEXT } from '@/constants/dueReviewText';
import { MODE_ICONS } from '@/constants/modeText';
import { countDaysUntilReview, listDueRhythms } from '@/progress/todaysReview';
import { useAppStore } from '@/state/appStoreContext';

/** When the next review is, and what is still due. */
export function ReviewOutcome(): ReactElement | null {
  const daysUntilReview = useAppStore(countDaysUntilReview);
  const dueCount = useAppStore((state) => listDueRhythms(state).length);
  if (daysUntilReview === null) return null;
  const heading = DUE_REVIEW_TEXT.formatNextReview(daysUntilReview);
  const body = DUE_REVIEW_TEXT.formatRemainder(dueCount);
  return <PointList points={[{ icon: MODE_ICONS.dueReview, heading, body }]} />;
}

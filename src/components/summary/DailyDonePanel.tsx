import type { ReactElement } from 'react';

import { PointList } from '@/components/controls/PointList';
import { MODE_ICONS } from '@/constants/modeText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { useAppStore } from '@/state/appStoreContext';

export function DailyDonePanel(): ReactElement {
  const dayStartHour = useAppStore((state) => state.profile.dayStartHour);
  const body = SUMMARY_TEXT.formatDailyDone(dayStartHour);
  return (
    <PointList points={[{ icon: MODE_ICONS.daily, heading: SUMMARY_TEXT.dailyDoneTitle, body }]} />
  );
}

import type { ReactElement } from 'react';

import { PointList } from '@/components/controls/PointList';
import { MODE_ICONS } from '@/constants/modeText';
import { SUMMARY_TEXT } from '@/constants/summaryText';

export function DailyDonePanel(): ReactElement {
  const { dailyDoneTitle, dailyDoneMessage } = SUMMARY_TEXT;
  return (
    <PointList
      points={[{ icon: MODE_ICONS.daily, heading: dailyDoneTitle, body: dailyDoneMessage }]}
    />
  );
}

import type { ReactElement } from 'react';

import { DailyTile } from '@/components/practice/DailyTile';
import { StackPage } from '@/components/shell/StackPage';
import { DailyDonePanel } from '@/components/summary/DailyDonePanel';
import { MODE_NAMES } from '@/constants/modeText';
import { START_TEXT } from '@/constants/startText';
import { useAppStore } from '@/state/appStoreContext';
import { selectDailyStatus } from '@/state/selectors';

/** Opened by a link, or from Practice when today's completed session has been deleted. */
export function DailyStartScreen(): ReactElement {
  const isDone = useAppStore((state) => selectDailyStatus(state).state === 'done');
  return (
    <StackPage overline={START_TEXT.dailyOverline} title={MODE_NAMES.daily}>
      {isDone ? <DailyDonePanel /> : <DailyTile />}
    </StackPage>
  );
}

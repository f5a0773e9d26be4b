import type { ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { PointList } from '@/components/controls/PointList';
import { StackPage } from '@/components/shell/StackPage';
import { useStartSession } from '@/components/shell/useStartSession';
import { DailyDonePanel } from '@/components/summary/DailyDonePanel';
import { MODE_NAMES } from '@/constants/modeText';
import { START_TEXT } from '@/constants/startText';
import { useAppStore } from '@/state/appStoreContext';
import { selectDailyStatus } from '@/state/selectors';

/** Opened by a link, or from Practice when today's completed session has been deleted. */
export function DailyStartScreen(): ReactElement {
  const isDone = useAppStore((state) => selectDailyStatus(state).state === 'done');
  const dayStartHour = useAppStore((state) => state.profile.dayStartHour);
  const startSession = useStartSession('replace');
  const { overline, action, listRules } = START_TEXT.daily;
  return (
    <StackPage
      overline={overline}
      title={MODE_NAMES.daily}
      footer={
        !isDone && <PillButton label={action} onPress={() => startSession({ mode: 'daily' })} />
      }
    >
      {isDone ? <DailyDonePanel /> : <PointList points={listRules(dayStartHour)} />}
    </StackPage>
  );
}

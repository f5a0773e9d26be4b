import type { ReactElement } from 'react';

import { HeroFigures } from '@/components/controls/HeroFigures';
import { PillButton } from '@/components/controls/PillButton';
import { PointList } from '@/components/controls/PointList';
import { StackPage } from '@/components/shell/StackPage';
import { useStartSession } from '@/components/shell/useStartSession';
import { MODE_NAMES } from '@/constants/modeText';
import { MONITOR_TEXT } from '@/constants/monitorText';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { MODES } from '@/quiz/modes';
import { isChange } from '@/quiz/pickMonitorRhythms';
import { useAppStore } from '@/state/appStoreContext';

export function MonitorStartScreen(): ReactElement {
  const startSession = useStartSession('replace');
  const offeredIds = useAppStore(({ profile }) => profile.offeredRhythmIds);
  const hasChange = offeredIds.some(isChange);
  const questionPool = hasChange ? offeredIds : CORE_RHYTHM_IDS;
  const { overline, action, patients, possibleChanges, rules, coreFallback } = MONITOR_TEXT.start;
  return (
    <StackPage
      overline={overline}
      title={MODE_NAMES.monitor}
      footer={
        <PillButton
          label={action}
          onPress={() => startSession({ mode: 'monitor', questionPool })}
        />
      }
    >
      <HeroFigures
        figures={[
          { value: String(MODES.monitor.questionLimit), label: patients },
          { value: String(questionPool.filter(isChange).length), label: possibleChanges },
        ]}
      />
      <PointList points={hasChange ? rules : [coreFallback, ...rules]} />
    </StackPage>
  );
}

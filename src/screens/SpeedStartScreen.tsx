import type { ReactElement } from 'react';

import { HeroFigures } from '@/components/controls/HeroFigures';
import { PillButton } from '@/components/controls/PillButton';
import { PointList } from '@/components/controls/PointList';
import { StackPage } from '@/components/shell/StackPage';
import { useStartSession } from '@/components/shell/useStartSession';
import { MODE_NAMES } from '@/constants/modeText';
import { SESSION_TEXT } from '@/constants/sessionText';
import { START_TEXT } from '@/constants/startText';
import { includesCore } from '@/progress/stripChoice';
import { MODES } from '@/quiz/modes';
import { useAppStore } from '@/state/appStoreContext';

export function SpeedStartScreen(): ReactElement {
  const startSession = useStartSession('replace');
  const bestScore = useAppStore((state) => state.progress.bestScores.speed);
  const hasCore = useAppStore((state) => includesCore(state.profile.offeredRhythmIds));
  const { overline, action, rules } = START_TEXT.speed;
  return (
    <StackPage
      overline={overline}
      title={MODE_NAMES.speed}
      footer={<PillButton label={action} onPress={() => startSession({ mode: 'speed' })} />}
    >
      <HeroFigures
        figures={[
          {
            value: SESSION_TEXT.formatClock(MODES.speed.timeLimitMs / 1000),
            label: START_TEXT.timeLimit,
          },
          { value: String(bestScore), label: hasCore ? START_TEXT.bestScore : START_TEXT.coreBest },
        ]}
      />
      <PointList points={rules} />
    </StackPage>
  );
}

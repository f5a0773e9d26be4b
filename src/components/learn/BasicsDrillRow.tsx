import type { ReactElement } from 'react';

import { Glyph } from '@/components/controls/Glyph';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { useStartSession } from '@/components/shell/useStartSession';
import { MODE_ICONS } from '@/constants/modeText';
import { BASICS_RATE_TARGET } from '@/progress/guidedPath';
import type { RateMethod } from '@/quiz/question';
import { useAppStore } from '@/state/appStoreContext';

import { describeDrillProgress, describeStageStep } from './describeStageStep';

interface BasicsDrillRowProps {
  readonly rateMethod: RateMethod;
}

export function BasicsDrillRow({ rateMethod }: BasicsDrillRowProps): ReactElement {
  const startSession = useStartSession();
  const correctCount = useAppStore(({ progress }) => progress.correctRateCounts[rateMethod]);
  return (
    <NavigationRow
      title={describeStageStep({ kind: 'rateDrill', rateMethod }).title}
      detail={describeDrillProgress(correctCount)}
      leading={
        correctCount < BASICS_RATE_TARGET ? (
          <Glyph name={MODE_ICONS.rate} color="muted" />
        ) : (
          <Glyph name="checkmark-circle-outline" />
        )
      }
      onPress={() => startSession({ mode: 'rate', rateMethod })}
    />
  );
}

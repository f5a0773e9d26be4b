import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { StripExplanation } from '@/components/explanation/StripExplanation';
import { markRateWorking } from '@/components/rate/markRateWorking';
import { RateFeedback } from '@/components/rate/RateFeedback';
import { FullBleed } from '@/components/shell/FullBleed';
import { StripViewer } from '@/components/strip/StripViewer';
import type { FindingKind } from '@/ecg/findings/findingKinds';
import { markStrip } from '@/ecg/findings/markStrip';
import { generateStrip } from '@/ecg/generateStrip';
import type { RateAttempt, StripAttempt } from '@/quiz/question';

interface StripAnswerDetailProps {
  readonly attempt: StripAttempt | RateAttempt;
}

export function StripAnswerDetail({ attempt }: StripAnswerDetailProps): ReactElement {
  const { rhythmId, seed, durationS } = attempt;
  const [selectedKind, setSelectedKind] = useState<FindingKind>();
  const strip = useMemo(
    () => generateStrip(rhythmId, seed, durationS),
    [rhythmId, seed, durationS],
  );
  const markup = useMemo(
    () =>
      attempt.kind === 'rate'
        ? markRateWorking(strip, attempt.method)
        : markStrip(strip, selectedKind),
    [attempt, strip, selectedKind],
  );
  return (
    <View>
      <FullBleed>
        <StripViewer hasCalipers strip={strip} markup={markup} />
      </FullBleed>
      {attempt.kind === 'rate' ? (
        <RateFeedback strip={strip} attempt={attempt} />
      ) : (
        <StripExplanation
          strip={strip}
          chosenId={attempt.chosen}
          selectedKind={selectedKind}
          onSelectKind={setSelectedKind}
        />
      )}
    </View>
  );
}

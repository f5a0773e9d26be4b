import { useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { CaseLayout } from '@/components/abg/CaseLayout';
import { GasExplanation } from '@/components/abg/GasExplanation';
import { StripExplanation } from '@/components/explanation/StripExplanation';
import { markRateWorking } from '@/components/rate/markRateWorking';
import { RateFeedback } from '@/components/rate/RateFeedback';
import { FullBleed } from '@/components/shell/FullBleed';
import { StripViewer } from '@/components/strip/StripViewer';
import type { FindingKind } from '@/ecg/findings/findingKinds';
import { markStrip } from '@/ecg/findings/markStrip';
import { generateStrip } from '@/ecg/generateStrip';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';
import type { Attempt, RateAttempt, StripAttempt } from '@/quiz/question';
import { useIntervalUnit } from '@/state/useIntervalUnit';

interface MarkedStripProps extends PropsWithChildren {
  readonly strip: Strip;
  readonly markup: StripMarkup;
}

function MarkedStrip({ strip, markup, children }: MarkedStripProps): ReactElement {
  return (
    <View>
      <FullBleed>
        <StripViewer hasCalipers strip={strip} markup={markup} />
      </FullBleed>
      {children}
    </View>
  );
}

function StripAnswerDetail({ attempt }: { readonly attempt: StripAttempt }): ReactElement {
  const [selectedKind, setSelectedKind] = useState<FindingKind>();
  const strip = useMemo(() => generateStrip(attempt.stripKey), [attempt.stripKey]);
  const unit = useIntervalUnit();
  return (
    <MarkedStrip strip={strip} markup={markStrip(strip, unit, selectedKind)}>
      <StripExplanation
        strip={strip}
        chosenId={attempt.chosen}
        selectedKind={selectedKind}
        onSelectKind={setSelectedKind}
      />
    </MarkedStrip>
  );
}

function RateAnswerDetail({ attempt }: { readonly attempt: RateAttempt }): ReactElement {
  const strip = generateStrip(attempt.stripKey);
  return (
    <MarkedStrip strip={strip} markup={markRateWorking(strip, attempt.method)}>
      <RateFeedback strip={strip} attempt={attempt} />
    </MarkedStrip>
  );
}

export function AnswerDetail({ attempt }: { readonly attempt: Attempt }): ReactElement {
  switch (attempt.kind) {
    case 'strip':
      return <StripAnswerDetail attempt={attempt} />;
    case 'rate':
      return <RateAnswerDetail attempt={attempt} />;
    case 'abg':
    case 'quickAbg':
    case 'advancedAbg':
      return (
        <CaseLayout question={attempt}>
          <GasExplanation attempt={attempt} />
        </CaseLayout>
      );
  }
}

import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { CaseLayout } from '@/components/abg/CaseLayout';
import { GasExplanation } from '@/components/abg/GasExplanation';
import { markAnsweredStrip } from '@/components/explanation/markAnsweredStrip';
import { StripExplanation } from '@/components/explanation/StripExplanation';
import { IntervalFeedback } from '@/components/interval/IntervalFeedback';
import { useBeatMarkup } from '@/components/interval/useBeatMarkup';
import { WatchNote } from '@/components/monitor/WatchNote';
import { usePinnedStripHeight } from '@/components/question/usePinnedStripHeight';
import { markRateWorking } from '@/components/rate/markRateWorking';
import { RateFeedback } from '@/components/rate/RateFeedback';
import { PageScrollView } from '@/components/shell/PageScrollView';
import { PinnedLayout } from '@/components/shell/PinnedLayout';
import { StripViewer } from '@/components/strip/StripViewer';
import type { FindingKind } from '@/ecg/findings/findingKinds';
import { generateStrip } from '@/ecg/generateStrip';
import type { Strip } from '@/ecg/strip';
import type { StripMarkup } from '@/ecg/stripMark';
import type { Attempt, IntervalAttempt, RateAttempt, StripAttempt } from '@/quiz/question';
import { useIntervalUnit } from '@/state/useIntervalUnit';

interface MarkedStripProps extends PropsWithChildren {
  readonly strip: Strip;
  readonly markup: StripMarkup;
  readonly form?: 'short';
  readonly isZoomed?: boolean;
}

function DetailScrollView({ children }: PropsWithChildren): ReactElement {
  return <PageScrollView hasFooter={false}>{children}</PageScrollView>;
}

function MarkedStrip({ children, ...viewerProps }: MarkedStripProps): ReactElement {
  const maxHeight = usePinnedStripHeight();
  return (
    <PinnedLayout pinned={<StripViewer hasCalipers maxHeight={maxHeight} {...viewerProps} />}>
      <DetailScrollView>{children}</DetailScrollView>
    </PinnedLayout>
  );
}

function StripAnswerDetail({ attempt }: { readonly attempt: StripAttempt }): ReactElement {
  const [selectedKind, setSelectedKind] = useState<FindingKind>();
  const strip = generateStrip(attempt.stripKey);
  const unit = useIntervalUnit();
  return (
    <MarkedStrip
      strip={strip}
      form="short"
      markup={markAnsweredStrip(strip, attempt.chosen, unit, selectedKind)}
    >
      <WatchNote question={attempt} isNamed />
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

function IntervalAnswerDetail({ attempt }: { readonly attempt: IntervalAttempt }): ReactElement {
  const strip = generateStrip(attempt.stripKey);
  const markup = useBeatMarkup(strip, attempt.beatIndex, attempt);
  return (
    <MarkedStrip isZoomed strip={strip} markup={markup}>
      <IntervalFeedback strip={strip} attempt={attempt} />
    </MarkedStrip>
  );
}

export function AnswerDetail({ attempt }: { readonly attempt: Attempt }): ReactElement {
  switch (attempt.kind) {
    case 'strip':
      return <StripAnswerDetail attempt={attempt} />;
    case 'rate':
      return <RateAnswerDetail attempt={attempt} />;
    case 'interval':
      return <IntervalAnswerDetail attempt={attempt} />;
    case 'abg':
    case 'quickAbg':
    case 'advancedAbg':
      return (
        <DetailScrollView>
          <CaseLayout question={attempt}>
            <GasExplanation attempt={attempt} />
          </CaseLayout>
        </DetailScrollView>
      );
  }
}

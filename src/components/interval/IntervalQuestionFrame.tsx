import type { ReactElement, ReactNode } from 'react';

import { PointList } from '@/components/controls/PointList';
import { getDisplayedIndex } from '@/components/question/getDisplayedIndex';
import type { PlayerProps } from '@/components/question/playerProps';
import { StripQuestionFrame } from '@/components/question/StripQuestionFrame';
import { INTERVAL_TEXT } from '@/constants/intervalText';
import { getBeat } from '@/ecg/intervals/beatIntervals';
import type { Strip } from '@/ecg/strip';
import type { IntervalAttempt } from '@/quiz/question';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { useBeatMarkup } from './useBeatMarkup';
import type { IntervalInput } from './useIntervalInput';

interface IntervalQuestionFrameProps extends PlayerProps {
  readonly strip: Strip;
  readonly beatIndex: number;
  readonly input: IntervalInput;
  /** Set once the question has been marked. */
  readonly attempt?: IntervalAttempt;
  readonly footer: ReactNode;
  readonly children: ReactNode;
}

/** A question screen that is zoomed on one beat, and whose calipers give the answer. */
export function IntervalQuestionFrame(props: IntervalQuestionFrameProps): ReactElement {
  const { strip, beatIndex, input, attempt, ...frameProps } = props;
  const unit = useIntervalUnit();
  const markup = useBeatMarkup(strip, beatIndex, attempt);
  const caliperTask = {
    key: getDisplayedIndex(frameProps.session),
    initialMeasurement: input.caliperMeasurement,
    onMeasure: input.setCaliperMeasurement,
  };
  return (
    <StripQuestionFrame
      {...frameProps}
      isZoomed
      markup={markup}
      caliperTask={attempt ? undefined : caliperTask}
      description={INTERVAL_TEXT.describeMarkedBeat(getBeat(strip, beatIndex))}
      learnGroup={null}
      learnContent={<PointList points={INTERVAL_TEXT.listMethodSteps(unit)} />}
    />
  );
}

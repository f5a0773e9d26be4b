import type { ReactElement } from 'react';

import { PointList } from '@/components/controls/PointList';
import { usePathRecord } from '@/components/learn/usePathRecord';
import { NextStepRow } from '@/components/practice/NextStepRow';
import { LEARN_TEXT } from '@/constants/learnText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { findCurrentStage, listStages } from '@/progress/guidedPath';
import { STAGE_RHYTHM_IDS, type RhythmStageId } from '@/quiz/stages';

interface PathOutcomeProps {
  readonly stage: RhythmStageId;
}

/** How much of a stage is mastered and, once all of it is, the next step of the path. */
export function PathOutcome({ stage }: PathOutcomeProps): ReactElement {
  const record = usePathRecord();
  const { rhythmStats } = record.progress;
  const rhythms = STAGE_RHYTHM_IDS[stage].map(getRhythm);
  const unmasteredNames = rhythms
    .filter(({ id }) => !rhythmStats[id].isMastered)
    .map(({ name }) => name);
  const isComplete = unmasteredNames.length === 0;
  const countText = LEARN_TEXT.path.formatMasteredCount(
    rhythms.length - unmasteredNames.length,
    rhythms.length,
  );
  const completionText = findCurrentStage(listStages(record))
    ? SUMMARY_TEXT.stageComplete
    : SUMMARY_TEXT.pathComplete;
  const remainderText = `${SUMMARY_TEXT.formatUnmastered(unmasteredNames)} ${LEARN_TEXT.path.practiceDetail}.`;
  return (
    <>
      <PointList
        points={[
          {
            icon: isComplete ? 'star' : 'star-outline',
            heading: `${LEARN_TEXT.stageNames[stage]}: ${countText}`,
            body: isComplete ? completionText : remainderText,
          },
        ]}
      />
      {isComplete && <NextStepRow navigationMethod="replace" />}
    </>
  );
}

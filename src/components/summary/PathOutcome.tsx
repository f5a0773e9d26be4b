import type { ReactElement } from 'react';

import { PointList } from '@/components/controls/PointList';
import { usePathRecord } from '@/components/learn/usePathRecord';
import { NextStepRow } from '@/components/practice/NextStepRow';
import { LEARN_TEXT } from '@/constants/learnText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { getCoreRhythmIds, getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmGroup } from '@/ecg/rhythmIds';

interface PathOutcomeProps {
  readonly stage: RhythmGroup;
}

/** How much of a stage is mastered and, once all of it is, the next step of the path. */
export function PathOutcome({ stage }: PathOutcomeProps): ReactElement {
  const { rhythmStats } = usePathRecord().progress;
  const rhythms = getCoreRhythmIds(stage).map(getRhythm);
  const unmasteredNames = rhythms
    .filter(({ id }) => !rhythmStats[id].isMastered)
    .map(({ name }) => name);
  const isComplete = unmasteredNames.length === 0;
  const countText = LEARN_TEXT.path.formatMasteredCount(
    rhythms.length - unmasteredNames.length,
    rhythms.length,
  );
  return (
    <>
      <PointList
        points={[
          {
            icon: isComplete ? 'star' : 'star-outline',
            heading: `${LEARN_TEXT.stageNames[stage]}: ${countText}`,
            body: isComplete
              ? SUMMARY_TEXT.stageComplete
              : SUMMARY_TEXT.formatUnmastered(unmasteredNames),
          },
        ]}
      />
      {isComplete && <NextStepRow navigationMethod="replace" />}
    </>
  );
}

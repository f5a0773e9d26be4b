import type { ReactElement } from 'react';

import { ChipGroup } from '@/components/controls/ChipGroup';
import { HeroFigures } from '@/components/controls/HeroFigures';
import { PillButton } from '@/components/controls/PillButton';
import { PointList } from '@/components/controls/PointList';
import { Typography } from '@/components/controls/Typography';
import { ExamRulesRow } from '@/components/exam/ExamRulesRow';
import { ExamPlanRow } from '@/components/plan/ExamPlanRow';
import { StackPage } from '@/components/shell/StackPage';
import { useStartSession } from '@/components/shell/useStartSession';
import { EXAM_OPTIONS, EXAM_START_TEXT } from '@/constants/examStartText';
import { MODE_NAMES } from '@/constants/modeText';
import { SESSION_TEXT } from '@/constants/sessionText';
import { START_TEXT } from '@/constants/startText';
import { getExamTimeLimitMs } from '@/quiz/exams';
import { createExamOptions } from '@/quiz/sessionConfig';
import { useAppStore } from '@/state/appStoreContext';

export function ExamStartScreen(): ReactElement {
  const startSession = useStartSession('replace');
  const profile = useAppStore((state) => state.profile);
  const stat = useAppStore(({ progress }) => progress.examStats[profile.examId]);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const text = EXAM_START_TEXT;
  const options = createExamOptions(profile);
  const otherFigures = stat
    ? [
        { value: `${stat.bestPercent}%`, label: text.best },
        { value: `${stat.lastPercent}%`, label: text.last },
      ]
    : [{ value: String(options.questionLimit), label: text.questions }];
  return (
    <StackPage
      overline={text.overline}
      title={MODE_NAMES.mock}
      footer={<PillButton label={text.action} onPress={() => startSession(options)} />}
    >
      <ChipGroup
        label={text.examChoice}
        options={EXAM_OPTIONS}
        selectedValue={profile.examId}
        onSelect={(examId) => updateSettings({ examId })}
      />
      <HeroFigures
        figures={[
          {
            value: SESSION_TEXT.formatClock(getExamTimeLimitMs(profile) / 1000),
            label: START_TEXT.timeLimit,
          },
          ...otherFigures,
        ]}
        note={text.formatContents(profile.examId)}
      />
      <ExamRulesRow />
      <ExamPlanRow />
      <PointList points={text.points} />
      <Typography variant="caption" color="muted">
        {text.disclaimer}
      </Typography>
    </StackPage>
  );
}

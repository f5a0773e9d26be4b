import type { ReactElement } from 'react';

import { BeginnerBanner } from '@/components/practice/BeginnerBanner';
import { ModeGrid } from '@/components/practice/ModeGrid';
import { NextStepRow } from '@/components/practice/NextStepRow';
import { QuizHero } from '@/components/practice/QuizHero';
import { UnseenResultRow } from '@/components/practice/UnseenResultRow';
import { TabPage } from '@/components/shell/TabPage';
import { PRACTICE_TEXT } from '@/constants/practiceText';
import { getExamPlan } from '@/progress/examPlan';
import { hasStartedPath } from '@/progress/guidedPath';
import { getLatestStreak } from '@/progress/studyStreak';
import { useAppStore } from '@/state/appStoreContext';
import { selectUnseenResult } from '@/state/selectors';

/** The one best thing to do now. */
function Suggestion(): ReactElement {
  const unseenSession = useAppStore(selectUnseenResult);
  const isNewLearner = !useAppStore(hasStartedPath);
  if (unseenSession) return <UnseenResultRow session={unseenSession} />;
  return isNewLearner ? <BeginnerBanner /> : <NextStepRow />;
}

export function PracticeScreen(): ReactElement {
  const today = useAppStore((state) => state.today);
  const profile = useAppStore((state) => state.profile);
  const examDaysLeft = useAppStore((state) => getExamPlan(state)?.daysLeft);
  return (
    <TabPage
      overline={PRACTICE_TEXT.formatOverline(today, getLatestStreak(profile, today), examDaysLeft)}
      title={PRACTICE_TEXT.title}
    >
      <QuizHero />
      <Suggestion />
      <ModeGrid />
    </TabPage>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SuggestionRow } from '@/components/controls/SuggestionRow';
import { BeginnerBanner } from '@/components/practice/BeginnerBanner';
import { ModeGrid } from '@/components/practice/ModeGrid';
import { NextStepRow } from '@/components/practice/NextStepRow';
import { QuizHero } from '@/components/practice/QuizHero';
import { TabPage } from '@/components/shell/TabPage';
import { getSessionTitle, MODE_ICONS } from '@/constants/modeText';
import { PRACTICE_TEXT } from '@/constants/practiceText';
import { getExamPlan } from '@/progress/examPlan';
import { hasStartedPath } from '@/progress/guidedPath';
import { getLatestStreak } from '@/progress/studyStreak';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';
import { selectUnseenResult } from '@/state/selectors';

interface UnseenResultRowProps {
  readonly session: Session;
}

function UnseenResultRow({ session }: UnseenResultRowProps): ReactElement {
  return (
    <SuggestionRow
      icon={MODE_ICONS[session.mode]}
      title={PRACTICE_TEXT.unseenResult}
      detail={PRACTICE_TEXT.formatEnding(getSessionTitle(session), session.state === 'timedOut')}
      onPress={() => router.navigate(`/session/${session.id}`)}
    />
  );
}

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

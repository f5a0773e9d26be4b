import type { ReactElement } from 'react';

import { BeginnerBanner } from '@/components/practice/BeginnerBanner';
import { ModeGrid } from '@/components/practice/ModeGrid';
import { NextStepRow } from '@/components/practice/NextStepRow';
import { QuizHero } from '@/components/practice/QuizHero';
import { TabPage } from '@/components/shell/TabPage';
import { PRACTICE_TEXT } from '@/constants/practiceText';
import { getStudyStreak } from '@/progress/studyStreak';
import { useAppStore } from '@/state/appStoreContext';

export function PracticeScreen(): ReactElement {
  const today = useAppStore((state) => state.today);
  const studyDays = useAppStore((state) => state.profile.studyDays);
  const hasAttempts = useAppStore((state) => state.progress.nextSequence > 0);
  const hasReadLesson = useAppStore((state) => state.profile.lessonsRead.length > 0);
  return (
    <TabPage
      overline={PRACTICE_TEXT.formatOverline(today, getStudyStreak(studyDays, today))}
      title={PRACTICE_TEXT.title}
    >
      {!hasAttempts && <BeginnerBanner />}
      <QuizHero />
      {(hasAttempts || hasReadLesson) && <NextStepRow />}
      <ModeGrid />
    </TabPage>
  );
}

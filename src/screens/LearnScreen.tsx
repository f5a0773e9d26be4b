import type { ReactElement } from 'react';

import { GasLessonList } from '@/components/abg/GasLessonList';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { PathHero } from '@/components/learn/PathHero';
import { StageSection } from '@/components/learn/StageSection';
import { usePathRecord } from '@/components/learn/usePathRecord';
import { TabPage } from '@/components/shell/TabPage';
import { LEARN_TEXT } from '@/constants/learnText';
import { REVIEW_TEXT } from '@/constants/reviewText';
import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';
import { listStages } from '@/progress/guidedPath';
import { listDueRhythms } from '@/progress/todaysReview';
import { useAppStore } from '@/state/appStoreContext';

export function LearnScreen(): ReactElement {
  const stages = listStages(usePathRecord());
  const masteredCount = stages.reduce((count, stage) => count + stage.masteredCount, 0);
  const dueIds = useAppStore(listDueRhythms);
  return (
    <TabPage
      overline={
        dueIds.length > 0
          ? REVIEW_TEXT.formatDueCount(dueIds.length)
          : LEARN_TEXT.formatOverline(masteredCount, CORE_RHYTHM_IDS.length)
      }
      title={LEARN_TEXT.title}
    >
      <PathHero dueCount={dueIds.length} />
      {stages.map((stage) => (
        <StageSection key={stage.id} stage={stage} dueIds={dueIds} />
      ))}
      <SectionTitle>{LEARN_TEXT.abg.heading}</SectionTitle>
      <GasLessonList />
    </TabPage>
  );
}

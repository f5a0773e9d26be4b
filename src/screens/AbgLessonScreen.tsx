import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import {
  ADVANCED_LESSON_IDS,
  createAdvancedLesson,
  type AdvancedLessonId,
} from '@/abg/advanced/advancedLessons';
import { GAS_STEP_TITLES } from '@/abg/gasWording';
import { LessonExample } from '@/components/abg/LessonExample';
import { LessonPanel } from '@/components/abg/LessonPanel';
import { Panel } from '@/components/controls/Panel';
import { PillButton } from '@/components/controls/PillButton';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { BulletList } from '@/components/learn/BulletList';
import { StackPage } from '@/components/shell/StackPage';
import { useStartSession } from '@/components/shell/useStartSession';
import { ABG_TEXT } from '@/constants/abgText';
import { LEARN_TEXT } from '@/constants/learnText';
import { GAS_SESSION_OPTIONS } from '@/quiz/sessionConfig';
import { useGasUnit } from '@/state/useGasUnit';

import { NotFoundScreen } from './NotFoundScreen';

export function AbgLessonScreen(): ReactElement {
  const params = useLocalSearchParams();
  const lessonId = ADVANCED_LESSON_IDS.find((id) => id === params.lessonId);
  return lessonId ? <LessonPage key={lessonId} lessonId={lessonId} /> : <NotFoundScreen />;
}

function LessonPage({ lessonId }: { readonly lessonId: AdvancedLessonId }): ReactElement {
  const startSession = useStartSession();
  const lesson = createAdvancedLesson(lessonId, useGasUnit());
  const nextId = ADVANCED_LESSON_IDS[ADVANCED_LESSON_IDS.indexOf(lessonId) + 1];
  const text = ABG_TEXT.lesson;
  return (
    <StackPage overline={text.formatOverline(lesson.overline)} title={lesson.title}>
      <LessonPanel section={lesson} />
      <LessonExample lesson={lesson} />
      <SectionTitle>{text.notes}</SectionTitle>
      <Panel>
        <BulletList items={lesson.notes} />
      </Panel>
      {nextId ? (
        <PillButton
          label={LEARN_TEXT.formatNext(GAS_STEP_TITLES[nextId])}
          onPress={() => router.replace(`/abg-lesson/${nextId}`)}
        />
      ) : (
        <PillButton
          label={text.startQuiz}
          onPress={() => startSession(GAS_SESSION_OPTIONS.advancedAbg)}
        />
      )}
    </StackPage>
  );
}

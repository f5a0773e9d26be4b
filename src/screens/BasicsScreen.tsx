import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PillButton } from '@/components/controls/PillButton';
import { PointList } from '@/components/controls/PointList';
import { LessonPartView } from '@/components/lesson/LessonPartView';
import { LessonTaskView } from '@/components/lesson/LessonTaskView';
import { NextLessonButton } from '@/components/lesson/NextLessonButton';
import { LEARN_TEXT } from '@/constants/learnText';
import { BASICS_LESSONS } from '@/ecg/basics/basicsCatalog';
import { createLessonStrip } from '@/ecg/basics/lessonStrip';
import { getBasicsStage } from '@/progress/guidedPath';
import { BASICS_TOPIC_IDS, type BasicsTopicId } from '@/progress/lessons';
import { useAppStore } from '@/state/appStoreContext';

import { NotFoundScreen } from './NotFoundScreen';

export function BasicsScreen(): ReactElement {
  const params = useLocalSearchParams();
  const topicId = BASICS_TOPIC_IDS.find((id) => id === params.topicId);
  return topicId ? <BasicsPage key={topicId} topicId={topicId} /> : <NotFoundScreen />;
}

/** True if Basics has become complete since the caller mounted. */
function useHasCompletedBasics(): boolean {
  const isComplete = useAppStore((state) => getBasicsStage(state).isComplete);
  const [wasComplete] = useState(isComplete);
  return isComplete && !wasComplete;
}

interface BasicsPageProps {
  readonly topicId: BasicsTopicId;
}

function BasicsPage({ topicId }: BasicsPageProps): ReactElement {
  const lesson = BASICS_LESSONS[topicId];
  const { parts } = lesson;
  const createSeed = useAppStore((state) => state.createSeed);
  const savePosition = useAppStore((state) => state.saveLessonPosition);
  const markLessonRead = useAppStore((state) => state.markLessonRead);
  const savedIndex = useAppStore(({ profile }) => profile.lessonPositions[topicId] ?? 0);
  const hasCompletedBasics = useHasCompletedBasics();
  const [part, setPart] = useState(parts[savedIndex] ?? parts[0]);
  const [example, setExample] = useState(() => createLessonStrip(lesson.example, createSeed()));
  const [taskSeed, setTaskSeed] = useState<number | null>(null);
  const nextIndex = parts.indexOf(part) + 1;
  const nextPart = parts[nextIndex];

  function openPart(partIndex: number): void {
    setPart(parts[partIndex] ?? parts[0]);
    setTaskSeed(null);
    savePosition(topicId, partIndex);
  }

  function completePart(): void {
    if (!nextPart) markLessonRead(topicId);
    savePosition(topicId, nextPart ? nextIndex : 0);
  }

  const startTask = (): void => setTaskSeed(createSeed());
  if (taskSeed === null) {
    return (
      <LessonPartView
        lesson={lesson}
        part={part}
        strip={example}
        onNewStrip={() => setExample(createLessonStrip(lesson.example, createSeed()))}
        onSelectPart={openPart}
        onStartTask={startTask}
      />
    );
  }
  const nextButton = nextPart ? (
    <PillButton label={LEARN_TEXT.formatNext(nextPart.label)} onPress={() => openPart(nextIndex)} />
  ) : (
    <NextLessonButton topicId={topicId} />
  );
  return (
    <LessonTaskView
      lesson={lesson}
      part={part}
      seed={taskSeed}
      nextButton={nextButton}
      onNewStrip={startTask}
      onReread={() => setTaskSeed(null)}
      onSolve={completePart}
    >
      {hasCompletedBasics && <PointList points={[LEARN_TEXT.basics.completion]} />}
    </LessonTaskView>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionTile } from '@/components/controls/ActionTile';
import { Glyph } from '@/components/controls/Glyph';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Typography } from '@/components/controls/Typography';
import { getLessonDetails } from '@/components/learn/lessonDetails';
import { StackPage } from '@/components/shell/StackPage';
import { useStartSession } from '@/components/shell/useStartSession';
import { MODE_NAMES } from '@/constants/modeText';
import { RATE_TEXT } from '@/constants/rateText';
import { START_TEXT } from '@/constants/startText';
import { RATE_LESSON_IDS } from '@/progress/lessons';
import { RATE_METHODS } from '@/quiz/question';

export function RateStartScreen(): ReactElement {
  const startSession = useStartSession('replace');
  const { overline, prompt, lessonsTitle, formatLesson } = START_TEXT.rate;
  const lessons = RATE_METHODS.map((rateMethod) => getLessonDetails(RATE_LESSON_IDS[rateMethod]));
  return (
    <StackPage overline={overline} title={MODE_NAMES.rate}>
      <Typography color="muted">{prompt}</Typography>
      {RATE_METHODS.map((rateMethod) => (
        <ActionTile
          key={rateMethod}
          icon={RATE_TEXT.methods[rateMethod].icon}
          title={RATE_TEXT.methods[rateMethod].name}
          detail={RATE_TEXT.methods[rateMethod].summary}
          onPress={() => startSession({ mode: 'rate', rateMethod })}
        />
      ))}
      <SectionTitle>{lessonsTitle}</SectionTitle>
      <RowPanel>
        {lessons.map(({ title, href }) => (
          <NavigationRow
            key={title}
            leading={<Glyph name="book-outline" />}
            title={formatLesson(title)}
            onPress={() => router.navigate(href)}
          />
        ))}
      </RowPanel>
    </StackPage>
  );
}

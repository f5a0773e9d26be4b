import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { AccuracyBar } from '@/components/progress/AccuracyBar';
import { ABG_TEXT } from '@/constants/abgText';
import { SPACE } from '@/design/metrics';
import { scoreByDisorder, scoreByStep, type NamedScore } from '@/quiz/abgScores';
import { isGasAttempt } from '@/quiz/question';
import type { Session } from '@/quiz/session';

interface AbgBreakdownProps {
  readonly session: Session;
}

interface ScoreSectionProps {
  readonly title: string;
  readonly scores: readonly NamedScore[];
}

export function AbgBreakdown({ session }: AbgBreakdownProps): ReactElement {
  const attempts = session.attempts.filter(isGasAttempt);
  const stepScores = scoreByStep(attempts);
  const disorderScores = scoreByDisorder(attempts);
  return (
    <>
      {stepScores.length > 1 && <ScoreSection title={ABG_TEXT.byStep} scores={stepScores} />}
      {disorderScores.length > 0 && (
        <ScoreSection title={ABG_TEXT.byDisorder} scores={disorderScores} />
      )}
    </>
  );
}

function ScoreSection({ title, scores }: ScoreSectionProps): ReactElement {
  return (
    <Panel style={styles.panel}>
      <Typography variant="heading" headingLevel={2}>
        {title}
      </Typography>
      {scores.map((score) => (
        <AccuracyBar key={score.name} {...score} />
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md },
});

import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { VerdictGlyph } from '@/components/controls/VerdictGlyph';
import { STEP_TEXT } from '@/constants/stepText';
import { SPACE } from '@/design/metrics';

interface StepRowProps extends PropsWithChildren {
  readonly title: string;
  /** What `children` show, for screen readers. */
  readonly status: string;
}

function StepRow({ title, status, children }: StepRowProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${title}, ${status}`} style={styles.row}>
      <Typography variant="caption" color="muted" style={styles.title}>
        {title}
      </Typography>
      {children}
    </View>
  );
}

interface StepResult {
  readonly title: string;
  /** The right answer, whatever was chosen. */
  readonly answer: string;
  readonly isCorrect: boolean;
}

interface StepTableProps {
  readonly results: readonly StepResult[];
  /** The steps to come. The first shows `pendingLabel`, and the rest are locked. */
  readonly pendingTitles: readonly string[];
  readonly pendingLabel: string;
}

export function StepTable({ results, pendingTitles, pendingLabel }: StepTableProps): ReactElement {
  const [nextTitle, ...lockedTitles] = pendingTitles;
  return (
    <RowPanel>
      {results.map(({ title, answer, isCorrect }) => (
        <StepRow key={title} title={title} status={STEP_TEXT.formatKeyStatus(answer, isCorrect)}>
          <Typography variant="caption" style={styles.answer}>
            {isCorrect ? answer : STEP_TEXT.formatCorrection(answer)}
          </Typography>
          <VerdictGlyph isCorrect={isCorrect} />
        </StepRow>
      ))}
      {nextTitle !== undefined && (
        <StepRow title={nextTitle} status={pendingLabel}>
          <Typography variant="label">{pendingLabel}</Typography>
        </StepRow>
      )}
      {lockedTitles.map((title) => (
        <StepRow key={title} title={title} status={STEP_TEXT.locked}>
          <Glyph name="lock-closed-outline" color="muted" />
        </StepRow>
      ))}
    </RowPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingVertical: SPACE.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  answer: { flexShrink: 1, textAlign: 'right' },
});

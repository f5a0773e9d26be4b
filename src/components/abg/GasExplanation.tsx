import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listLikelyCauses } from '@/abg/advanced/caseReading';
import { getPicture } from '@/abg/advanced/clinicalPictures';
import { explainFurtherDisorders } from '@/abg/advanced/explainSteps';
import { explainOutcome } from '@/abg/explainGas';
import { ROOM_AIR_PERCENT } from '@/abg/gasEquations';
import { explainOxygenation } from '@/abg/oxygenation';
import { Panel } from '@/components/controls/Panel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Typography } from '@/components/controls/Typography';
import { Verdict } from '@/components/controls/Verdict';
import { BulletList } from '@/components/learn/BulletList';
import { AnsweredStepRow } from '@/components/steps/AnsweredStepRow';
import { ABG_TEXT } from '@/constants/abgText';
import { describeAttempt } from '@/constants/attemptText';
import { SPACE } from '@/design/metrics';
import { createGasSteps } from '@/quiz/gasSteps';
import { partitionSteps, type AnsweredStep } from '@/quiz/gatedSteps';
import type { GasAttempt } from '@/quiz/question';
import { useGasUnit } from '@/state/useGasUnit';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { AcidBaseMap } from './AcidBaseMap';
import { DisorderPanel } from './DisorderPanel';

interface ExplanationProps<Kind extends GasAttempt['kind'] = GasAttempt['kind']> {
  readonly attempt: Extract<GasAttempt, { kind: Kind }>;
}

export function GasExplanation({ attempt }: ExplanationProps): ReactElement {
  switch (attempt.kind) {
    case 'abg':
      return (
        <StandardExplanation attempt={attempt}>
          <StepReview
            attempt={attempt}
            hasReason={({ step, isCorrect }) => !isCorrect && step.id !== 'outcome'}
          />
        </StandardExplanation>
      );
    case 'quickAbg':
      return <StandardExplanation attempt={attempt} />;
    case 'advancedAbg':
      return <AdvancedExplanation attempt={attempt} />;
  }
}

interface StandardExplanationProps extends ExplanationProps<'abg' | 'quickAbg'> {
  readonly children?: ReactNode;
}

function StandardExplanation({ attempt, children }: StandardExplanationProps): ReactElement {
  const unit = useGasUnit();
  const { abgCase } = attempt;
  const oxygenation = explainOxygenation({ ...abgCase, oxygenPercent: ROOM_AIR_PERCENT }, unit);
  return (
    <>
      <Conclusion attempt={attempt} paragraphs={[explainOutcome(abgCase, unit), oxygenation]} />
      {children}
      <DisorderPanel disorder={abgCase.primary} />
    </>
  );
}

function AdvancedExplanation({ attempt }: ExplanationProps<'advancedAbg'>): ReactElement {
  const unit = useGasUnit();
  const { advancedCase } = attempt;
  const { name, mechanism } = getPicture(advancedCase.pictureId);
  return (
    <>
      <Conclusion
        attempt={attempt}
        paragraphs={[explainFurtherDisorders(advancedCase), explainOxygenation(advancedCase, unit)]}
      />
      <AcidBaseMap gas={advancedCase} />
      <SectionTitle>{ABG_TEXT.likelyCauses}</SectionTitle>
      <Panel>
        <View>
          <Typography variant="overline" color="muted">
            {ABG_TEXT.thisCase}
          </Typography>
          <Typography variant="bodyStrong" headingLevel={3}>
            {name}
          </Typography>
        </View>
        <Typography>{mechanism}</Typography>
      </Panel>
      {listLikelyCauses(advancedCase).map(({ disorderName, causes }) => (
        <Panel key={disorderName}>
          <Typography variant="bodyStrong" headingLevel={3}>
            {disorderName}
          </Typography>
          <BulletList items={causes} />
        </Panel>
      ))}
      <SectionTitle>{ABG_TEXT.working}</SectionTitle>
      <StepReview attempt={attempt} hasReason={() => true} />
    </>
  );
}

interface ConclusionProps extends ExplanationProps {
  readonly paragraphs: readonly string[];
}

function Conclusion({ attempt, paragraphs }: ConclusionProps): ReactElement {
  const { subject, verdict } = describeAttempt(attempt, useIntervalUnit());
  return (
    <View style={styles.conclusion}>
      <Verdict isCorrect={attempt.isCorrect} text={verdict} />
      <Typography variant="title" headingLevel={2}>
        {subject}
      </Typography>
      {paragraphs.map((paragraph) => (
        <Typography key={paragraph}>{paragraph}</Typography>
      ))}
    </View>
  );
}

interface StepReviewProps extends ExplanationProps {
  readonly hasReason: (answer: AnsweredStep) => boolean;
}

function StepReview({ attempt, hasReason }: StepReviewProps): ReactElement {
  const steps = createGasSteps(attempt, useGasUnit());
  return (
    <Panel style={styles.steps}>
      {partitionSteps(steps, attempt.stepChoices).answered.map((answer) => (
        <View key={answer.step.id} accessible>
          <AnsweredStepRow {...answer} hasReason={hasReason(answer)} />
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  conclusion: { gap: SPACE.xs },
  steps: { gap: SPACE.md },
});

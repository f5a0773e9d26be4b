import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createAbgSteps } from '@/abg/abgSteps';
import { explainOutcome } from '@/abg/explainGas';
import { formatOutcome } from '@/abg/gasWording';
import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { Verdict } from '@/components/controls/Verdict';
import { AnsweredStepRow } from '@/components/steps/AnsweredStepRow';
import { ABG_TEXT } from '@/constants/abgText';
import { SPACE } from '@/design/metrics';
import { partitionSteps } from '@/quiz/gatedSteps';
import type { AbgAttempt } from '@/quiz/question';

import { CaseLayout } from './CaseLayout';
import { DisorderPanel } from './DisorderPanel';

interface AbgAnswerDetailProps {
  readonly attempt: AbgAttempt;
}

export function AbgAnswerDetail({ attempt }: AbgAnswerDetailProps): ReactElement {
  const { abgCase, stepChoices, isCorrect } = attempt;
  const { answered } = partitionSteps(createAbgSteps(abgCase), stepChoices);
  const wrongStepCount = answered.filter((answer) => !answer.isCorrect).length;
  return (
    <CaseLayout abgCase={abgCase}>
      <View style={styles.outcome}>
        <Verdict
          isCorrect={isCorrect}
          text={ABG_TEXT.formatVerdict(wrongStepCount, answered.length)}
        />
        <Typography variant="title" headingLevel={2}>
          {formatOutcome(abgCase)}
        </Typography>
        <Typography>{explainOutcome(abgCase)}</Typography>
      </View>
      <Panel>
        {answered.map((answer) => (
          <View key={answer.step.id} accessible>
            <AnsweredStepRow {...answer} isReasonHidden={answer.step.id === 'outcome'} />
          </View>
        ))}
      </Panel>
      <DisorderPanel disorder={abgCase.primary} />
    </CaseLayout>
  );
}

const styles = StyleSheet.create({
  outcome: { gap: SPACE.xs },
});

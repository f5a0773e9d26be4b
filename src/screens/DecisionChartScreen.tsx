import { useState, type ReactElement } from 'react';

import { FocusTarget } from '@/components/controls/FocusTarget';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { PillButton } from '@/components/controls/PillButton';
import { RowPanel } from '@/components/controls/RowPanel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { CriteriaTable } from '@/components/learn/CriteriaTable';
import { FindingRow } from '@/components/learn/FindingRow';
import { LessonRow } from '@/components/learn/LessonRow';
import { StackPage } from '@/components/shell/StackPage';
import { LEARN_TEXT } from '@/constants/learnText';
import {
  findNextQuestion,
  listFittingRhythms,
  type ChartAnswer,
  type ChartBranch,
} from '@/ecg/decisionChart';
import { FINDING_NAMES } from '@/ecg/findings/findingKinds';
import { resolveText } from '@/ecg/formatInterval';
import { getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmId } from '@/ecg/rhythmIds';
import { useIntervalUnit } from '@/state/useIntervalUnit';

const { chart: CHART_TEXT } = LEARN_TEXT;

interface ChosenFindingsProps {
  readonly answers: readonly ChartAnswer[];
  readonly onChange: (answers: readonly ChartAnswer[]) => void;
}

function ChosenFindings({ answers, onChange }: ChosenFindingsProps): ReactElement {
  const unit = useIntervalUnit();
  return (
    <>
      <SectionTitle>{CHART_TEXT.findings}</SectionTitle>
      <RowPanel>
        {answers.map(({ kind, label }, index) => (
          <Touchable
            key={kind}
            aria-label={CHART_TEXT.formatChange(FINDING_NAMES[kind], resolveText(label, unit))}
            onPress={() => onChange(answers.slice(0, index))}
          >
            <FindingRow kind={kind} text={resolveText(label, unit)} icon="arrow-undo-outline" />
          </Touchable>
        ))}
      </RowPanel>
    </>
  );
}

interface BranchListProps {
  readonly branches: readonly ChartBranch[];
  readonly onSelect: (answer: ChartAnswer) => void;
}

function BranchList({ branches, onSelect }: BranchListProps): ReactElement {
  const unit = useIntervalUnit();
  return (
    <RowPanel>
      {branches.map(({ answer, rhythmIds }, index) => (
        <NavigationRow
          key={index}
          title={resolveText(answer.label, unit)}
          detail={CHART_TEXT.formatOutcome(rhythmIds.map((rhythmId) => getRhythm(rhythmId).name))}
          onPress={() => onSelect(answer)}
        />
      ))}
    </RowPanel>
  );
}

function ChartResult({ rhythmIds }: { readonly rhythmIds: readonly RhythmId[] }): ReactElement {
  return (
    <>
      <Typography color="muted">{CHART_TEXT.resultAdvice}</Typography>
      {rhythmIds.map((rhythmId) => (
        <CriteriaTable
          key={rhythmId}
          criteria={getRhythm(rhythmId).criteria}
          header={<LessonRow lessonId={rhythmId} isTraceDrawn />}
        />
      ))}
    </>
  );
}

export function DecisionChartScreen(): ReactElement {
  const [answers, setAnswers] = useState<readonly ChartAnswer[]>([]);
  const rhythmIds = listFittingRhythms(answers);
  const question = findNextQuestion(answers);
  const restartButton = answers.length > 0 && (
    <PillButton
      isCompact
      tone="outline"
      label={CHART_TEXT.restart}
      onPress={() => setAnswers([])}
    />
  );
  return (
    <StackPage
      overline={CHART_TEXT.formatOverline(rhythmIds.length)}
      title={CHART_TEXT.title}
      action={restartButton}
      resetKey={String(answers.length)}
    >
      {answers.length === 0 && <Typography color="muted">{CHART_TEXT.introduction}</Typography>}
      <FocusTarget focusKey={answers.length}>
        <Typography variant="heading" headingLevel={2}>
          {question ? CHART_TEXT.prompts[question.kind] : CHART_TEXT.formatResult(rhythmIds.length)}
        </Typography>
      </FocusTarget>
      {question ? (
        <BranchList
          branches={question.branches}
          onSelect={(answer) => setAnswers([...answers, answer])}
        />
      ) : (
        <ChartResult rhythmIds={rhythmIds} />
      )}
      {answers.length > 0 && <ChosenFindings answers={answers} onChange={setAnswers} />}
    </StackPage>
  );
}

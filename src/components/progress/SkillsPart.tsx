import type { ReactElement } from 'react';

import { GAS_STEP_IDS, GAS_STEP_TITLES } from '@/abg/gasWording';
import { Typography } from '@/components/controls/Typography';
import { IntervalScores } from '@/components/interval/IntervalBreakdown';
import { MODE_NAMES } from '@/constants/modeText';
import { MONITOR_TEXT } from '@/constants/monitorText';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { RATE_TEXT } from '@/constants/rateText';
import type { Progress } from '@/progress/progress';
import { RATE_METHODS } from '@/quiz/question';

import { AccuracyBar } from './AccuracyBar';
import { SkillSection } from './SkillSection';

interface SkillProps {
  readonly progress: Progress;
}

function RateSkill({ progress }: SkillProps): ReactElement {
  return (
    <SkillSection title={PROGRESS_TEXT.skills.rates} mode="rate">
      {RATE_METHODS.map((method) => (
        <AccuracyBar
          key={method}
          name={RATE_TEXT.methods[method].name}
          correctCount={progress.correctRateCounts[method]}
          attemptCount={progress.rateAttemptCounts[method]}
        />
      ))}
    </SkillSection>
  );
}

function GasSkill({ progress }: SkillProps): ReactElement {
  const scores = GAS_STEP_IDS.flatMap((stepId) => {
    const score = progress.gasStats.stepScores[stepId];
    return score ? { name: GAS_STEP_TITLES[stepId], ...score } : [];
  });
  return (
    <SkillSection title={PROGRESS_TEXT.skills.gases} mode="abg">
      {scores.map((score) => (
        <AccuracyBar key={score.name} {...score} />
      ))}
      {scores.length === 0 && <Typography color="muted">{PROGRESS_TEXT.noGases}</Typography>}
    </SkillSection>
  );
}

function MonitorSkill({ progress: { monitorStats } }: SkillProps): ReactElement {
  const { caughtCount, changeCount, correctNameCount, patientCount } = monitorStats;
  return (
    <SkillSection title={MODE_NAMES.monitor} mode="monitor">
      <AccuracyBar
        name={MONITOR_TEXT.changesCaught}
        correctCount={caughtCount}
        attemptCount={changeCount}
      />
      <AccuracyBar
        name={MONITOR_TEXT.namesRight}
        correctCount={correctNameCount}
        attemptCount={patientCount}
      />
      {patientCount > 0 && (
        <Typography color="muted">{MONITOR_TEXT.describeTotals(monitorStats)}</Typography>
      )}
    </SkillSection>
  );
}

export function SkillsPart({ progress }: SkillProps): ReactElement {
  return (
    <>
      <RateSkill progress={progress} />
      <SkillSection title={PROGRESS_TEXT.skills.intervals} mode="interval">
        <IntervalScores stats={progress.intervalStats} />
      </SkillSection>
      <GasSkill progress={progress} />
      <MonitorSkill progress={progress} />
    </>
  );
}

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { GAS_STEP_IDS, GAS_STEP_TITLES } from '@/abg/gasWording';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { listIntervalScores } from '@/components/interval/IntervalBreakdown';
import { useOpenMode } from '@/components/shell/useStartSession';
import { MODE_NAMES } from '@/constants/modeText';
import { MONITOR_TEXT } from '@/constants/monitorText';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { RATE_TEXT } from '@/constants/rateText';
import { SPACE } from '@/design/metrics';
import type { IntervalUnit } from '@/ecg/formatInterval';
import type { Progress } from '@/progress/progress';
import type { ModeId } from '@/quiz/modes';
import { RATE_METHODS } from '@/quiz/question';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { ScorePanel, type ScoreRow } from './ScorePanel';

interface Skill {
  readonly title: string;
  /** The mode that practises it. */
  readonly mode: ModeId;
  readonly scores: readonly ScoreRow[];
  readonly note?: string;
}

function listRateScores({ correctRateCounts, rateAttemptCounts }: Progress): ScoreRow[] {
  return RATE_METHODS.map((method) => ({
    name: RATE_TEXT.methods[method].name,
    correctCount: correctRateCounts[method],
    attemptCount: rateAttemptCounts[method],
  }));
}

function listGasScores({ gasStats }: Progress): ScoreRow[] {
  return GAS_STEP_IDS.flatMap((stepId) => {
    const score = gasStats.stepScores[stepId];
    return score ? { name: GAS_STEP_TITLES[stepId], ...score } : [];
  });
}

function listMonitorScores({ monitorStats }: Progress): ScoreRow[] {
  const { caughtCount, changeCount, correctNameCount, patientCount } = monitorStats;
  return [
    { name: MONITOR_TEXT.changesCaught, correctCount: caughtCount, attemptCount: changeCount },
    { name: MONITOR_TEXT.namesRight, correctCount: correctNameCount, attemptCount: patientCount },
  ];
}

export function listSkills(progress: Progress, unit: IntervalUnit): Skill[] {
  const { rates, intervals, gases } = PROGRESS_TEXT.skills;
  return [
    { title: rates, mode: 'rate', scores: listRateScores(progress) },
    {
      title: intervals,
      mode: 'interval',
      scores: listIntervalScores(progress.intervalStats, unit),
    },
    { title: gases, mode: 'abg', scores: listGasScores(progress) },
    {
      title: MODE_NAMES.monitor,
      mode: 'monitor',
      scores: listMonitorScores(progress),
      note: MONITOR_TEXT.describeTotals(progress.monitorStats),
    },
  ];
}

export function isSkillTried({ scores }: Skill): boolean {
  return scores.some(({ attemptCount }) => attemptCount > 0);
}

function SkillPanel({ skill }: { readonly skill: Skill }): ReactElement {
  const openMode = useOpenMode();
  const { title, mode, scores } = skill;
  const isTried = isSkillTried(skill);
  const note = isTried ? skill.note : PROGRESS_TEXT.notTried;
  const action = (
    <PillButton
      isCompact
      tone="outline"
      label={PROGRESS_TEXT.practice}
      aria-label={`${PROGRESS_TEXT.practice}: ${MODE_NAMES[mode]}`}
      onPress={() => openMode(mode)}
      style={styles.action}
    />
  );
  return (
    <ScorePanel title={title} action={action} scores={isTried ? scores : []}>
      {note !== undefined && <Typography color="muted">{note}</Typography>}
    </ScorePanel>
  );
}

/** The skills that have been tried come first. */
export function SkillsPart({ progress }: { readonly progress: Progress }): ReactElement[] {
  return listSkills(progress, useIntervalUnit())
    .sort((first, second) => Number(isSkillTried(second)) - Number(isSkillTried(first)))
    .map((skill) => <SkillPanel key={skill.mode} skill={skill} />);
}

const styles = StyleSheet.create({
  // The touch target is taller than the pill, and should not add to the card's padding.
  action: { marginVertical: -SPACE.xs },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { HeroPanel } from '@/components/controls/HeroPanel';
import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { useModeEntry } from '@/components/practice/useModeEntry';
import { LEARN_TEXT } from '@/constants/learnText';
import { REVIEW_TEXT } from '@/constants/reviewText';
import { SPACE } from '@/design/metrics';
import { findCurrentStage, listStages } from '@/progress/guidedPath';
import { getStageStep } from '@/progress/nextStep';

import { describeStageStep, type StepDescription } from './describeStageStep';
import { useOpenStageStep } from './useOpenStageStep';
import { usePathRecord } from './usePathRecord';

interface PathHeroProps {
  readonly dueCount: number;
}

/** The next step of the guided path. */
export function PathHero({ dueCount }: PathHeroProps): ReactElement {
  const record = usePathRecord();
  const openStageStep = useOpenStageStep();
  const stages = listStages(record);
  const stage = findCurrentStage(stages);
  if (!stage) return <CompletedPathPanel dueCount={dueCount} />;
  const step = getStageStep(stage, record);
  const stageName = LEARN_TEXT.stageNames[stage.id];
  return (
    <StepPanel
      overline={LEARN_TEXT.path.formatPosition(stages.indexOf(stage) + 1, stages.length, stageName)}
      {...describeStageStep(step)}
      onPress={() => openStageStep(step)}
    />
  );
}

/** Mastery is claimed only while no rhythm is due. */
function CompletedPathPanel({ dueCount }: PathHeroProps): ReactElement {
  const { enterMode } = useModeEntry('dueReview');
  if (dueCount > 0)
    return <StepPanel {...REVIEW_TEXT.describeHero(dueCount)} onPress={enterMode} />;
  return <StepPanel {...LEARN_TEXT.path.complete} onPress={() => router.navigate('/start/mock')} />;
}

interface StepPanelProps extends StepDescription {
  readonly overline: string;
  readonly onPress: () => void;
}

function StepPanel({
  overline,
  title,
  detail,
  actionLabel,
  onPress,
}: StepPanelProps): ReactElement {
  return (
    <HeroPanel style={styles.panel}>
      <Typography variant="overline" color="onFillMuted">
        {overline}
      </Typography>
      <Typography variant="title" color="onFill" headingLevel={2}>
        {title}
      </Typography>
      <Typography color="onFillMuted">{detail}</Typography>
      <PillButton tone="onHero" label={actionLabel} onPress={onPress} style={styles.button} />
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs },
  button: { marginTop: SPACE.md },
});

import { router } from 'expo-router';
import { useRef, type ReactElement, type RefObject } from 'react';
import { StyleSheet, type View } from 'react-native';

import { HeroPanel } from '@/components/controls/HeroPanel';
import { moveFocus } from '@/components/controls/moveFocus';
import { PillButton } from '@/components/controls/PillButton';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { useModeEntry } from '@/components/practice/useModeEntry';
import { useStartSession } from '@/components/shell/useStartSession';
import { DUE_REVIEW_TEXT } from '@/constants/dueReviewText';
import { LEARN_TEXT } from '@/constants/learnText';
import { SPACE } from '@/design/metrics';
import type { LearnerRecord } from '@/progress/badges';
import {
  findCurrentStage,
  isFurtherStage,
  listPathStageIds,
  listStages,
  type Stage,
} from '@/progress/guidedPath';
import { getStageStep } from '@/progress/nextStep';
import type { LearnerSettings, Profile } from '@/progress/profile';
import { listLapsedRhythms } from '@/progress/todaysReview';
import { listStageRhythms } from '@/quiz/stages';
import { useAppStore } from '@/state/appStoreContext';

import { describeStepInProgress, type StepDescription } from './describeStageStep';
import { useOpenStageStep } from './useOpenStageStep';

/** A quiet link that changes which stages the path leads through. */
interface PathChange {
  readonly label: string;
  readonly settings: Partial<LearnerSettings>;
}

function isCoreOnly(profile: Profile): boolean {
  return !listPathStageIds(profile).some(isFurtherStage);
}

function findPathChange(stage: Stage | undefined, profile: Profile): PathChange | undefined {
  const { skipBasics, extend, shorten } = LEARN_TEXT.path;
  if (!stage) {
    return isCoreOnly(profile) ? { label: extend, settings: { isPathExtended: true } } : undefined;
  }
  if (stage.id === 'basics') return { label: skipBasics, settings: { isBasicsSkipped: true } };
  const settings = { isPathExtended: false };
  const canShorten = isFurtherStage(stage.id) && isCoreOnly({ ...profile, ...settings });
  return canShorten ? { label: shorten, settings } : undefined;
}

interface PathHeroProps {
  readonly record: LearnerRecord;
  readonly dueCount: number;
}

interface ActionProps {
  /** The main button. It outlives a panel, because a change of path can replace the panel. */
  readonly actionRef: RefObject<View | null>;
}

/** The next step of the guided path. */
export function PathHero({ record, dueCount }: PathHeroProps): ReactElement {
  const openStageStep = useOpenStageStep();
  const actionRef = useRef<View>(null);
  const stage = findCurrentStage(listStages(record));
  if (!stage) {
    return <CompletedPathPanel record={record} dueCount={dueCount} actionRef={actionRef} />;
  }
  const step = getStageStep(stage, record);
  const stageIds = ['basics', ...listPathStageIds(record.profile)];
  const stageNumber = stageIds.indexOf(stage.id) + 1;
  const stageName = LEARN_TEXT.stageNames[stage.id];
  return (
    <StepPanel
      overline={LEARN_TEXT.path.formatPosition(stageNumber, stageIds.length, stageName)}
      {...describeStepInProgress(step, record)}
      pathChange={findPathChange(stage, record.profile)}
      actionRef={actionRef}
      onPress={() => openStageStep(step)}
    />
  );
}

/** Mastery is claimed only while no rhythm is due or lapsed. */
function CompletedPathPanel({
  record,
  dueCount,
  actionRef,
}: PathHeroProps & ActionProps): ReactElement {
  const { enterMode } = useModeEntry('dueReview');
  const startSession = useStartSession();
  if (dueCount > 0) {
    return <StepPanel {...DUE_REVIEW_TEXT.describeHero(dueCount)} onPress={enterMode} />;
  }
  const lapsedIds = listLapsedRhythms(record);
  if (lapsedIds.length > 0) {
    const startQuiz = (): void => startSession({ mode: 'rhythm', questionPool: lapsedIds });
    return <StepPanel {...DUE_REVIEW_TEXT.lapseHero} onPress={startQuiz} />;
  }
  const { profile } = record;
  const rhythmCount = listStageRhythms(listPathStageIds(profile)).length;
  return (
    <StepPanel
      {...LEARN_TEXT.path.describeCompletion(rhythmCount, isCoreOnly(profile))}
      pathChange={findPathChange(undefined, profile)}
      actionRef={actionRef}
      onPress={() => router.navigate('/start/mock')}
    />
  );
}

interface StepPanelProps extends StepDescription, Partial<ActionProps> {
  readonly overline: string;
  readonly pathChange?: PathChange;
  readonly onPress: () => void;
}

function StepPanel(props: StepPanelProps): ReactElement {
  const { overline, title, detail, actionLabel, pathChange, actionRef, onPress } = props;
  const updateSettings = useAppStore((state) => state.updateSettings);

  /** The link unmounts with the change, and would take the focus with it. */
  function changePath({ settings }: PathChange): void {
    updateSettings(settings);
    requestAnimationFrame(() => {
      if (actionRef?.current) moveFocus(actionRef.current);
    });
  }

  return (
    <HeroPanel style={[styles.panel, pathChange && styles.panelWithLink]}>
      <Typography variant="overline" color="onFillMuted">
        {overline}
      </Typography>
      <Typography variant="title" color="onFill" headingLevel={2}>
        {title}
      </Typography>
      <Typography color="onFillMuted">{detail}</Typography>
      <PillButton
        ref={actionRef}
        tone="onHero"
        label={actionLabel}
        onPress={onPress}
        style={styles.button}
      />
      {pathChange && (
        <Touchable onPress={() => changePath(pathChange)}>
          <Typography variant="label" color="onFill" style={styles.link}>
            {pathChange.label}
          </Typography>
        </Touchable>
      )}
    </HeroPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.xs },
  panelWithLink: { paddingBottom: SPACE.xs },
  button: { marginTop: SPACE.md },
  link: { textAlign: 'center', textDecorationLine: 'underline' },
});

import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { useStartSession } from '@/components/shell/useStartSession';
import { LEARN_TEXT } from '@/constants/learnText';
import { MODE_NAMES } from '@/constants/modeText';
import { SPACE } from '@/design/metrics';
import type { StageId } from '@/progress/guidedPath';

interface StageAction {
  readonly label: string;
  readonly onPress: () => void;
}

/** The main action comes first. */
function useStageActions(stageId: StageId): readonly StageAction[] {
  const startSession = useStartSession();
  const { practice, stepByStep } = LEARN_TEXT.path;
  // Basics has no rhythms of its own, so its five steps are practised on the next stage's.
  const stage = stageId === 'basics' ? 'sinus' : stageId;
  const stepByStepAction = {
    label: stepByStep,
    onPress: () => startSession({ mode: 'rhythm', stage, isStepByStep: true }),
  };
  if (stageId === 'basics') {
    return [
      { label: MODE_NAMES.rate, onPress: () => router.navigate('/start/rate') },
      stepByStepAction,
    ];
  }
  return [
    { label: practice, onPress: () => startSession({ mode: 'rhythm', stage }) },
    stepByStepAction,
  ];
}

interface StageActionsProps {
  readonly stageId: StageId;
}

export const StageActions = memo(function StageActions({
  stageId,
}: StageActionsProps): ReactElement {
  const actions = useStageActions(stageId);
  return (
    <View style={styles.actions}>
      {actions.map(({ label, onPress }, index) => (
        <PillButton
          key={label}
          isCompact
          tone={index === 0 ? 'inverse' : 'outline'}
          label={label}
          aria-label={`${label}: ${LEARN_TEXT.stageNames[stageId]}`}
          onPress={onPress}
          style={styles.action}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  action: { flexGrow: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { useStartSession } from '@/components/shell/useStartSession';
import { LEARN_TEXT } from '@/constants/learnText';
import { SPACE } from '@/design/metrics';
import type { RhythmStageId } from '@/quiz/stages';

const ACTIONS = [
  { label: LEARN_TEXT.path.practice, tone: 'inverse', options: {} },
  { label: LEARN_TEXT.path.stepByStep, tone: 'outline', options: { isStepByStep: true } },
] as const;

interface StageActionsProps {
  readonly stage: RhythmStageId;
}

export function StageActions({ stage }: StageActionsProps): ReactElement {
  const startSession = useStartSession();
  return (
    <View style={styles.actions}>
      {ACTIONS.map(({ label, tone, options }) => (
        <PillButton
          key={label}
          isCompact
          tone={tone}
          label={label}
          aria-label={`${label}: ${LEARN_TEXT.stageNames[stage]}`}
          onPress={() => startSession({ mode: 'rhythm', stage, ...options })}
          style={styles.action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  action: { flexGrow: 1 },
});

import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { Typography } from '@/components/controls/Typography';
import { RhythmGrid } from '@/components/question/RhythmGrid';
import { StackPage } from '@/components/shell/StackPage';
import { useStartSession } from '@/components/shell/useStartSession';
import { START_TEXT } from '@/constants/startText';
import { SPACE } from '@/design/metrics';
import { getCoreRhythmIds, RHYTHMS } from '@/ecg/rhythmCatalog';
import { GROUP_NAMES } from '@/ecg/rhythmGroups';
import { RHYTHM_GROUPS, type RhythmId } from '@/ecg/rhythmIds';
import { MIN_POOL_SIZE } from '@/quiz/pickQuestions';

export function ChooseRhythmsScreen(): ReactElement {
  const params = useLocalSearchParams<{ group?: string }>();
  const initialGroup = RHYTHM_GROUPS.find((group) => group === params.group);
  const [questionPool, setQuestionPool] = useState(
    initialGroup ? getCoreRhythmIds(initialGroup) : [],
  );
  const startSession = useStartSession('replace');
  const text = START_TEXT.choose;

  function areSelected(rhythmIds: readonly RhythmId[]): boolean {
    return rhythmIds.every((id) => questionPool.includes(id));
  }

  function toggleRhythms(rhythmIds: readonly RhythmId[]): void {
    const otherIds = questionPool.filter((id) => !rhythmIds.includes(id));
    setQuestionPool(areSelected(rhythmIds) ? otherIds : [...otherIds, ...rhythmIds]);
  }

  const startButton = (
    <PillButton
      label={text.action}
      disabled={questionPool.length < MIN_POOL_SIZE}
      onPress={() => startSession({ mode: 'rhythm', questionPool })}
    />
  );

  return (
    <StackPage
      overline={text.formatCount(questionPool.length)}
      title={text.title}
      footer={startButton}
    >
      <Typography color="muted">{text.prompt}</Typography>
      <View role="group" aria-label={text.groups} style={styles.groups}>
        {RHYTHM_GROUPS.map((group) => {
          const rhythmIds = getCoreRhythmIds(group);
          return (
            <PillButton
              key={group}
              isCompact
              role="checkbox"
              aria-checked={areSelected(rhythmIds)}
              aria-label={text.formatGroupLabel(GROUP_NAMES[group])}
              tone={areSelected(rhythmIds) ? 'inverse' : 'outline'}
              icon={areSelected(rhythmIds) ? 'checkmark' : 'add'}
              label={GROUP_NAMES[group]}
              onPress={() => toggleRhythms(rhythmIds)}
            />
          );
        })}
      </View>
      <RhythmGrid
        label={text.rhythms}
        rhythms={RHYTHMS}
        optionRole="checkbox"
        selectedIds={questionPool}
        onSelect={(rhythmId) => toggleRhythms([rhythmId])}
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({
  groups: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createAbgSteps } from '@/abg/abgSteps';
import { generateCase } from '@/abg/generateCase';
import { RowPanel } from '@/components/controls/RowPanel';
import { SectionTitle } from '@/components/controls/SectionTitle';
import { Typography } from '@/components/controls/Typography';
import { NewExampleButton } from '@/components/learn/NewExampleButton';
import { ABG_TEXT } from '@/constants/abgText';
import { SPACE } from '@/design/metrics';
import { useAppStore } from '@/state/appStoreContext';
import { getOptionLabel } from '@/steps/gatedStep';

import { CaseLayout } from './CaseLayout';

export function WorkedExample(): ReactElement {
  const createSeed = useAppStore((state) => state.createSeed);
  const [seed, setSeed] = useState(createSeed);
  const abgCase = generateCase(seed);
  return (
    <>
      <View style={styles.header}>
        <SectionTitle>{ABG_TEXT.method.workedExample}</SectionTitle>
        <NewExampleButton onPress={() => setSeed(createSeed())} />
      </View>
      <CaseLayout abgCase={abgCase}>
        <RowPanel>
          {createAbgSteps(abgCase).map((step, index) => (
            <View key={step.id} accessible style={styles.step}>
              <Typography variant="overline" color="muted">
                {ABG_TEXT.method.formatStepNumber(index + 1)}
              </Typography>
              <Typography variant="bodyStrong">{getOptionLabel(step, step.correctId)}</Typography>
              <Typography color="muted">{step.reason}</Typography>
            </View>
          ))}
        </RowPanel>
      </CaseLayout>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  step: { paddingVertical: SPACE.md },
});

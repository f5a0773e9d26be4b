import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionTitle } from '@/components/controls/SectionTitle';
import { NewExampleButton } from '@/components/learn/NewExampleButton';
import { useAppStore } from '@/state/appStoreContext';

interface ExampleSectionProps {
  readonly title: string;
  readonly renderExample: (seed: number) => ReactElement;
}

export function ExampleSection({ title, renderExample }: ExampleSectionProps): ReactElement {
  const createSeed = useAppStore((state) => state.createSeed);
  const [seed, setSeed] = useState(createSeed);
  return (
    <>
      <View style={styles.header}>
        <SectionTitle>{title}</SectionTitle>
        <NewExampleButton onPress={() => setSeed(createSeed())} />
      </View>
      {renderExample(seed)}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
});

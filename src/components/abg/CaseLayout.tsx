import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColumnCount } from '@/components/shell/contentLayout';
import { SIZE, SPACE } from '@/design/metrics';
import type { GasQuestion } from '@/quiz/question';

import { GasPanel } from './GasPanel';

interface CaseLayoutProps {
  readonly question: GasQuestion;
  readonly children: ReactNode;
}

/** The gas above its steps, or beside them where two columns fit. */
export function CaseLayout({ question, children }: CaseLayoutProps): ReactElement {
  const isSideBySide = useColumnCount(SIZE.panelMinWidth, 2) === 2;
  return (
    <View style={[styles.stack, isSideBySide && styles.row]}>
      <View style={isSideBySide && styles.column}>
        <GasPanel question={question} />
      </View>
      <View style={[styles.stack, isSideBySide && styles.column]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.md },
  row: { flexDirection: 'row', gap: SPACE.lg },
  column: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LESSON_STEPS, type LessonRule } from '@/abg/abgLesson';
import { ANALYTE_UNITS, formatNormalRange } from '@/abg/gasWording';
import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { ABG_TEXT } from '@/constants/abgText';
import { useColors } from '@/design/colorScheme';
import { SIZE, SPACE } from '@/design/metrics';

interface MethodStepsProps {
  readonly headingLevel: 2 | 3;
}

export function MethodSteps({ headingLevel }: MethodStepsProps): ReactElement[] {
  return LESSON_STEPS.map(({ title, analyte, introduction, rules }, index) => (
    <Panel key={title}>
      <View>
        <View style={styles.header}>
          <Typography variant="overline" color="muted">
            {ABG_TEXT.method.formatStepNumber(index + 1)}
          </Typography>
          {analyte && (
            <Typography variant="figureSmall" color="measurement">
              {ABG_TEXT.method.formatNormal(formatNormalRange(analyte), ANALYTE_UNITS[analyte])}
            </Typography>
          )}
        </View>
        <Typography variant="heading" headingLevel={headingLevel}>
          {title}
        </Typography>
      </View>
      <Typography>{introduction}</Typography>
      {rules.map((rule) => (
        <RuleRow key={rule.term} {...rule} />
      ))}
    </Panel>
  ));
}

function RuleRow({ term, meaning }: LessonRule): ReactElement {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  return (
    <View accessible style={[styles.rule, { borderColor: colors.border }]}>
      <Typography variant="bodyStrong" style={{ minWidth: SIZE.termColumn * fontScale }}>
        {term}
      </Typography>
      <Typography color="muted" style={styles.meaning}>
        {meaning}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.md,
  },
  rule: { flexDirection: 'row', gap: SPACE.sm, paddingTop: SPACE.sm, borderTopWidth: SIZE.border },
  meaning: { flex: 1 },
});

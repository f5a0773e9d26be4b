import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LessonRule, LessonSection } from '@/abg/abgLesson';
import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { ABG_TEXT } from '@/constants/abgText';
import { useColors } from '@/design/colorScheme';
import { SIZE, SPACE } from '@/design/metrics';

interface LessonPanelProps {
  readonly section: LessonSection;
  /** Omitted on a page whose own headline is the section's title. */
  readonly headingLevel?: 2 | 3;
}

export function LessonPanel({ section, headingLevel }: LessonPanelProps): ReactElement {
  const { overline, title, normalRange, introduction, rules } = section;
  return (
    <Panel>
      {headingLevel && (
        <View>
          <Typography variant="overline" color="muted">
            {overline}
          </Typography>
          <Typography variant="heading" headingLevel={headingLevel}>
            {title}
          </Typography>
        </View>
      )}
      {normalRange !== undefined && (
        <Typography variant="bodyStrong" color="measurement">
          {ABG_TEXT.method.formatNormal(normalRange)}
        </Typography>
      )}
      <Typography>{introduction}</Typography>
      {rules.map((rule) => (
        <RuleRow key={rule.term} {...rule} />
      ))}
    </Panel>
  );
}

function RuleRow({ term, meaning }: LessonRule): ReactElement {
  const colors = useColors();
  return (
    <View accessible style={[styles.rule, { borderColor: colors.border }]}>
      <Typography variant="bodyStrong">{term}</Typography>
      <Typography color="muted">{meaning}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  rule: { paddingTop: SPACE.sm, borderTopWidth: SIZE.border },
});

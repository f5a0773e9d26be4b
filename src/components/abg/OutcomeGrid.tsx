import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPENSATIONS, PRIMARY_DISORDERS } from '@/abg/abgCase';
import { OUTCOME_PROMPT } from '@/abg/abgSteps';
import { getOutcomeId } from '@/abg/gasOutcomes';
import { COMPENSATION_NAMES, DISORDER_NAMES } from '@/abg/gasWording';
import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { OptionButton } from '@/components/controls/OptionButton';
import { Typography } from '@/components/controls/Typography';
import { SideColumnContext } from '@/components/shell/contentLayout';
import { ABG_TEXT } from '@/constants/abgText';
import { SPACE } from '@/design/metrics';

interface OutcomeGridProps {
  readonly onChoose: (outcomeId: string) => void;
}

/** All twelve outcomes, so that one tap answers. */
export function OutcomeGrid({ onChoose }: OutcomeGridProps): ReactElement {
  // Beside the values, a name above each row would push the last row off the screen.
  const isNameInline = useContext(SideColumnContext);
  return (
    <>
      <View>
        <Typography variant="title" headingLevel={2}>
          {OUTCOME_PROMPT}
        </Typography>
        <Typography color="muted">{ABG_TEXT.quickHint}</Typography>
      </View>
      {PRIMARY_DISORDERS.map((primary) => (
        <View key={primary} style={[styles.disorder, isNameInline && styles.inlineDisorder]}>
          <Typography
            variant={isNameInline ? 'label' : 'bodyStrong'}
            style={isNameInline && styles.inlineName}
          >
            {DISORDER_NAMES[primary]}
          </Typography>
          <ColumnGrid
            columnCount={COMPENSATIONS.length}
            gap={SPACE.sm}
            style={isNameInline && styles.inlineOptions}
          >
            {COMPENSATIONS.map((compensation) => (
              <OptionButton
                key={compensation}
                isCompact
                label={COMPENSATION_NAMES[compensation]}
                aria-label={ABG_TEXT.formatOutcomeLabel(
                  DISORDER_NAMES[primary],
                  COMPENSATION_NAMES[compensation],
                )}
                onPress={() => onChoose(getOutcomeId({ primary, compensation }))}
              />
            ))}
          </ColumnGrid>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  disorder: { gap: SPACE.xs },
  inlineDisorder: { flexDirection: 'row', alignItems: 'center' },
  inlineName: { width: '30%' },
  inlineOptions: { flex: 1 },
});

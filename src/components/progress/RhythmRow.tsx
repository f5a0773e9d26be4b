import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Glyph } from '@/components/controls/Glyph';
import { Touchable } from '@/components/controls/Touchable';
import { Typography } from '@/components/controls/Typography';
import { WarningTag } from '@/components/controls/WarningTag';
import { DUE_REVIEW_TEXT } from '@/constants/dueReviewText';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { useColors } from '@/design/colorScheme';
import { CORNER, SIZE, SPACE } from '@/design/metrics';
import {
  getRecentScore,
  isWeak,
  listRecentResults,
  RECENT_WINDOW,
  type RhythmStat,
} from '@/progress/rhythmStats';

interface RhythmRowProps {
  readonly name: string;
  readonly stat: RhythmStat;
  /** Undefined if the rhythm is not scheduled. */
  readonly daysUntilDue: number | undefined;
  readonly isExpanded: boolean;
  readonly onPress: () => void;
}

export function RhythmRow({
  name,
  stat,
  daysUntilDue,
  isExpanded,
  onPress,
}: RhythmRowProps): ReactElement {
  const isMet = stat.attemptCount > 0;
  const dueText = DUE_REVIEW_TEXT.formatDue(daysUntilDue);
  return (
    <Touchable
      aria-label={PROGRESS_TEXT.describeRhythmRow(name, stat, dueText)}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.line}>
        <Typography style={styles.name}>{name}</Typography>
        <View style={styles.trailing}>
          {isWeak(stat) && <WarningTag icon="flag" label={PROGRESS_TEXT.weak} />}
          {isMet ? (
            <Typography variant="figure">
              {PROGRESS_TEXT.formatAccuracy(getRecentScore(stat))}
            </Typography>
          ) : (
            <Typography variant="caption" color="muted">
              {PROGRESS_TEXT.notTried}
            </Typography>
          )}
          <Glyph name={isExpanded ? 'chevron-up' : 'chevron-down'} size="sm" color="muted" />
        </View>
      </View>
      {isMet && (
        <View style={styles.line}>
          <RecentResults results={listRecentResults(stat)} />
          <Typography variant="caption" color="muted" style={styles.name}>
            {PROGRESS_TEXT.formatRhythmDetail(stat, dueText)}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}

/** A right answer is a disc and a wrong one a ring, so that colour is not the only cue. */
function RecentResults({ results }: { readonly results: readonly boolean[] }): ReactElement {
  const colors = useColors();
  const rightStyle = { backgroundColor: colors.text };
  const wrongStyle = { borderWidth: SIZE.resultRing, borderColor: colors.incorrect };
  const dotStyles = results.map((isCorrect) => (isCorrect ? rightStyle : wrongStyle));
  return (
    <View style={styles.dots}>
      {Array.from({ length: RECENT_WINDOW }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, dotStyles[index] ?? { backgroundColor: colors.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACE.xxs, paddingVertical: SPACE.sm },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
  name: { flexShrink: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, marginLeft: 'auto' },
  dots: { flexDirection: 'row', gap: SPACE.xxs },
  dot: { width: SIZE.resultDot, height: SIZE.resultDot, borderRadius: CORNER.pill },
});

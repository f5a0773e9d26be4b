import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BarContext, Typography } from '@/components/controls/Typography';
import { Verdict } from '@/components/controls/Verdict';
import { BACKUP_TEXT } from '@/constants/backupText';
import { useColors } from '@/design/colorScheme';
import { SIZE, SPACE } from '@/design/metrics';
import { useAppStore } from '@/state/appStoreContext';
import type { Backup } from '@/storage/backupFormat';
import type { SavedData } from '@/storage/savedData';

const TEXT = BACKUP_TEXT.comparison;
const COUNT_IDS = ['answers', 'sessions', 'studyDays', 'badges'] as const;

type ContentCounts = Record<(typeof COUNT_IDS)[number], number>;

function countContents({ history, profile, badges }: SavedData): ContentCounts {
  const sessions = history.flat();
  return {
    answers: sessions.reduce((count, { attempts }) => count + attempts.length, 0),
    sessions: sessions.length,
    studyDays: profile.studyDays.length,
    badges: Object.keys(badges).length,
  };
}

interface BackupComparisonProps {
  readonly backup: Backup;
}

/** What `backup` holds beside what it would replace. */
export function BackupComparison({ backup }: BackupComparisonProps): ReactElement {
  const colors = useColors();
  const timeZone = useAppStore((state) => state.timeZone);
  const currentCounts = useAppStore(countContents);
  const backupCounts = countContents(backup.data);
  return (
    <View style={styles.comparison}>
      {/* Three columns have no room for the largest text. */}
      <BarContext value>
        <View>
          <View aria-hidden style={styles.row}>
            <View style={styles.name} />
            {[TEXT.backup, TEXT.current].map((title) => (
              <Typography key={title} variant="label" color="muted" style={styles.count}>
                {title}
              </Typography>
            ))}
          </View>
          {COUNT_IDS.map((countId) => (
            <View
              key={countId}
              accessible
              role="group"
              aria-label={TEXT.formatRowLabel(
                TEXT[countId],
                backupCounts[countId],
                currentCounts[countId],
              )}
              style={[styles.row, styles.separator, { borderColor: colors.border }]}
            >
              <Typography style={styles.name}>{TEXT[countId]}</Typography>
              <Typography variant="figure" style={styles.count}>
                {backupCounts[countId]}
              </Typography>
              <Typography variant="figure" color="muted" style={styles.count}>
                {currentCounts[countId]}
              </Typography>
            </View>
          ))}
        </View>
      </BarContext>
      <Typography variant="caption" color="muted">
        {TEXT.formatSavedAt(backup.savedAtMs, timeZone)}
      </Typography>
      {backup.isSalvaged && <Verdict isCorrect={false} text={TEXT.salvaged} />}
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { alignSelf: 'stretch', gap: SPACE.sm },
  row: {
    flexDirection: 'row',
    columnGap: SPACE.sm,
    alignItems: 'center',
    paddingVertical: SPACE.xs,
  },
  separator: { borderTopWidth: SIZE.border },
  name: { flex: 1 },
  count: { minWidth: '25%', textAlign: 'right' },
});

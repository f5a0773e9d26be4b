import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { Meter } from '@/components/controls/Meter';
import { Panel } from '@/components/controls/Panel';
import { Typography } from '@/components/controls/Typography';
import { useColumnCount } from '@/components/shell/contentLayout';
import { BADGE_TEXT } from '@/constants/badgeText';
import { PROGRESS_TEXT } from '@/constants/progressText';
import { useColors } from '@/design/colorScheme';
import { SIZE, SPACE } from '@/design/metrics';
import {
  BADGE_IDS,
  getBadgeProgress,
  type BadgeAward,
  type BadgeId,
  type BadgeProgress,
  type EarnedBadges,
  type LearnerRecord,
} from '@/progress/badges';
import { useAppStore } from '@/state/appStoreContext';

import { BadgeMedal } from './BadgeMedal';

interface BadgeTileProps {
  readonly badgeId: BadgeId;
  /** Undefined while the badge is locked. */
  readonly award: BadgeAward | undefined;
  readonly progress: BadgeProgress;
}

function BadgeTile({ badgeId, award, progress }: BadgeTileProps): ReactElement {
  const { tile } = useColors();
  const timeZone = useAppStore((state) => state.timeZone);
  const { name, requirement } = BADGE_TEXT[badgeId];
  const detailColor = award ? 'onFillMuted' : 'muted';
  return (
    <Panel accessible style={[styles.tile, award && { backgroundColor: tile, borderColor: tile }]}>
      <View style={styles.header}>
        <BadgeMedal badgeId={badgeId} isEarned={award !== undefined} />
        <Typography variant="label" color={award ? 'onFill' : 'text'} style={styles.name}>
          {name}
        </Typography>
      </View>
      <Typography variant="caption" color={detailColor} style={styles.requirement}>
        {requirement}
      </Typography>
      {!award && <Meter fraction={progress.current / progress.target} />}
      <Typography variant="caption" color={detailColor}>
        {award
          ? PROGRESS_TEXT.formatEarned(award.earnedAtMs, timeZone)
          : PROGRESS_TEXT.formatLocked(progress.current, progress.target)}
      </Typography>
    </Panel>
  );
}

interface BadgeGridProps {
  readonly badges: EarnedBadges;
  readonly record: LearnerRecord;
}

const MAX_COLUMN_COUNT = 4;

export function BadgeGrid({ badges, record }: BadgeGridProps): ReactElement {
  const columnCount = useColumnCount(SIZE.tileMinWidth, MAX_COLUMN_COUNT);
  return (
    <ColumnGrid columnCount={columnCount} gap={SPACE.md}>
      {BADGE_IDS.map((badgeId) => (
        <BadgeTile
          key={badgeId}
          badgeId={badgeId}
          award={badges[badgeId]}
          progress={getBadgeProgress(badgeId, record)}
        />
      ))}
    </ColumnGrid>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: SPACE.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flex: 1 },
  requirement: { flexGrow: 1 },
});

import type { ReactElement } from 'react';

import { ColumnGrid } from '@/components/controls/ColumnGrid';
import { useColumnCount } from '@/components/shell/contentLayout';
import { SIZE, SPACE } from '@/design/metrics';
import {
  BADGE_IDS,
  getBadgeProgress,
  type EarnedBadges,
  type LearnerRecord,
} from '@/progress/badges';

import { BadgeTile } from './BadgeTile';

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

import type { ReactElement } from 'react';

import { PointList } from '@/components/controls/PointList';
import { MODE_ICONS } from '@/constants/modeText';
import { SUMMARY_TEXT } from '@/constants/summaryText';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { listWeakRhythms } from '@/progress/rhythmStats';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

interface WeakOutcomeProps {
  readonly session: Session;
}

/** Names the rhythms that are still weak, or says that all have recovered. */
export function WeakOutcome({ session }: WeakOutcomeProps): ReactElement {
  const weakIds = useAppStore(({ progress }) =>
    listWeakRhythms(progress.rhythmStats, session.config.questionPool),
  );
  if (weakIds.length === 0) {
    return <PointList points={[{ icon: 'checkmark-done', ...SUMMARY_TEXT.recovered }]} />;
  }
  const body = weakIds.map((rhythmId) => getRhythm(rhythmId).name).join(', ');
  return <PointList points={[{ icon: MODE_ICONS.weak, heading: SUMMARY_TEXT.stillWeak, body }]} />;
}

import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { ModalSheet } from '@/components/controls/ModalSheet';
import { TimeLeft } from '@/components/question/Countdown';
import { FamilyChips, listGroups } from '@/components/question/FamilyChips';
import { SESSION_TEXT } from '@/constants/sessionText';
import { filterByGroup, getRhythm } from '@/ecg/rhythmCatalog';
import type { RhythmGroup } from '@/ecg/rhythmIds';
import type { Session } from '@/quiz/session';

import { RhythmCard } from './RhythmCard';

interface LearnSheetProps extends PropsWithChildren {
  readonly session: Session;
  /** The learner's own filter, or null for every group. It must never come from the strip. */
  readonly group: RhythmGroup | null;
  readonly onClose: () => void;
}

export function LearnSheet({ session, group, onClose, children }: LearnSheetProps): ReactElement {
  const [shownGroup, setShownGroup] = useState(group);
  const { answerPool } = session.config;
  return (
    <ModalSheet
      isOpen
      title={SESSION_TEXT.learn}
      status={<TimeLeft session={session} />}
      onClose={onClose}
    >
      {children}
      <FamilyChips
        groups={[null, ...listGroups(answerPool)]}
        selectedGroup={shownGroup}
        onSelect={setShownGroup}
      />
      {(shownGroup ? filterByGroup(answerPool, shownGroup) : answerPool).map((rhythmId) => (
        <RhythmCard key={rhythmId} rhythm={getRhythm(rhythmId)} isBrief={shownGroup === null} />
      ))}
    </ModalSheet>
  );
}

import type { ReactElement } from 'react';

import { ModalSheet } from '@/components/controls/ModalSheet';
import { LEARN_TEXT } from '@/constants/learnText';
import { getRhythmsInGroup, RHYTHMS } from '@/ecg/rhythmCatalog';
import type { RhythmGroup } from '@/ecg/rhythmIds';

import { RhythmCard } from './RhythmCard';

interface LearnSheetProps {
  readonly isOpen: boolean;
  /** The learner's own filter, or null for every group. It must never come from the strip. */
  readonly group: RhythmGroup | null;
  readonly onClose: () => void;
}

export function LearnSheet({ isOpen, group, onClose }: LearnSheetProps): ReactElement {
  const title = group ? LEARN_TEXT.stageNames[group] : LEARN_TEXT.sheet.allRhythms;
  return (
    <ModalSheet isOpen={isOpen} title={title} onClose={onClose}>
      {(group ? getRhythmsInGroup(group) : RHYTHMS).map((rhythm) => (
        <RhythmCard key={rhythm.id} rhythm={rhythm} />
      ))}
    </ModalSheet>
  );
}

import { useState, type ReactElement } from 'react';

import { SuggestionRow } from '@/components/controls/SuggestionRow';
import { STRIP_CHOICE_TEXT } from '@/constants/stripChoiceText';
import { getStepUp } from '@/progress/stripChoice';
import { useAppStore } from '@/state/appStoreContext';

import { StripChoiceSheet } from './StripChoiceSheet';

interface StepUpRowProps {
  /** A prop and not a condition around the row, since the open sheet changes what decides it. */
  readonly isOffered: boolean;
  /** Replaces the description of the step. */
  readonly detail?: string;
}

/** Suggests harder strips, if there are any, and opens the sheet that chooses them. */
export function StepUpRow({ isOffered, detail }: StepUpRowProps): ReactElement {
  const stepUp = useAppStore(({ profile }) => getStepUp(profile));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {isOffered && stepUp && (
        <SuggestionRow
          icon="trending-up"
          title={STRIP_CHOICE_TEXT.stepUps[stepUp].title}
          detail={detail ?? STRIP_CHOICE_TEXT.stepUps[stepUp].detail}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isSheetOpen && <StripChoiceSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

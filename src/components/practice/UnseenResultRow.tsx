import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { SuggestionRow } from '@/components/controls/SuggestionRow';
import { getSessionTitle, MODE_ICONS } from '@/constants/modeText';
import { PRACTICE_TEXT } from '@/constants/practiceText';
import type { Session } from '@/quiz/session';

interface UnseenResultRowProps {
  readonly session: Session;
}

export function UnseenResultRow({ session }: UnseenResultRowProps): ReactElement {
  return (
    <SuggestionRow
      icon={MODE_ICONS[session.mode]}
      title={PRACTICE_TEXT.unseenResult}
      detail={PRACTICE_TEXT.formatEnding(getSessionTitle(session), session.state === 'timedOut')}
      onPress={() => router.navigate(`/session/${session.id}`)}
    />
  );
}

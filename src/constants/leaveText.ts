import type { Session } from '@/quiz/session';

import { formatDay } from './dateText';
import { getSessionTitle } from './modeText';

interface DialogWording {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly alternativeLabel: string;
  readonly cancelLabel?: string;
}

function describeEnding({ drafts }: Session): string {
  return drafts.length > 0
    ? 'Ending it discards your answers, and nothing is marked.'
    : 'Ending it keeps the answers that you have given.';
}

export function describeLeaveOffer(session: Session): DialogWording {
  const later =
    session.deadlineAtMs === null
      ? 'You can pick it up again from Practice.'
      : 'You can pick it up again from Practice, but the clock keeps running.';
  return {
    title: 'Leave this session?',
    message: `${later} ${describeEnding(session)}`,
    confirmLabel: 'Finish later',
    alternativeLabel: 'End it now',
    cancelLabel: 'Keep going',
  };
}

export function describeResumeOffer(session: Session): DialogWording {
  const date = session.dailyDate ? ` of ${formatDay(session.dailyDate)}` : '';
  return {
    title: 'Pick up where you left off?',
    message: `Your ${getSessionTitle(session)} session${date} is unfinished. ${describeEnding(session)}`,
    confirmLabel: 'Resume it',
    alternativeLabel: 'End it and start new',
  };
}

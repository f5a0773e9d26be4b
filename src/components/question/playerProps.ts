import type { Session } from '@/quiz/session';

export interface PlayerProps {
  readonly session: Session;
  /** Called when the learner leaves the last question's explanation. */
  readonly onFinish: () => void;
}

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { PinnedPage } from '@/components/shell/PinnedPage';
import { SESSION_TEXT } from '@/constants/sessionText';
import { SPACE } from '@/design/metrics';
import { isLearnOpen } from '@/quiz/sessionConfig';
import { useAppStore } from '@/state/appStoreContext';

import { getDisplayedIndex } from './getDisplayedIndex';
import { LeaveSessionButton } from './LeaveSessionButton';
import type { PlayerProps } from './playerProps';
import { QuestionCounter } from './QuestionCounter';

interface SessionFrameProps extends PlayerProps {
  readonly onOpenLearn: () => void;
  readonly onAskToLeave?: () => void;
  /** What the question is about, which stays in view while `children` scroll. */
  readonly pinned?: ReactNode;
  /** The main action. */
  readonly footer?: ReactNode;
  readonly children: ReactNode;
}

export function SessionFrame({
  session,
  onFinish,
  onOpenLearn,
  onAskToLeave,
  pinned,
  footer,
  children,
}: SessionFrameProps): ReactElement {
  const phaseKey = `${getDisplayedIndex(session)}/${session.attempts.length}`;
  const recordLearnUse = useAppStore((state) => state.recordLearnUse);

  function openLearn(): void {
    recordLearnUse(session.id);
    onOpenLearn();
  }

  const header = (
    <>
      <LeaveSessionButton session={session} onFinish={onFinish} onAsk={onAskToLeave} />
      <QuestionCounter session={session} />
      {isLearnOpen(session.config) && (
        <PillButton
          isCompact
          tone="outline"
          icon="book-outline"
          label={SESSION_TEXT.learn}
          onPress={openLearn}
          style={styles.learnButton}
        />
      )}
    </>
  );
  return (
    <PinnedPage header={header} pinned={pinned} action={footer} resetKey={phaseKey}>
      {children}
    </PinnedPage>
  );
}

const styles = StyleSheet.create({
  learnButton: { marginLeft: SPACE.md },
});

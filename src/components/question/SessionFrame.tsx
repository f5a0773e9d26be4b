import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PillButton } from '@/components/controls/PillButton';
import { useContentMargin, useIsLandscapePhone } from '@/components/shell/contentLayout';
import { PageFooter } from '@/components/shell/PageFooter';
import { PageScrollView } from '@/components/shell/PageScrollView';
import { PageSurface } from '@/components/shell/PageSurface';
import { PinnedLayout } from '@/components/shell/PinnedLayout';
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
  /** The main action. It moves into the header on a landscape phone, to leave room for the strip. */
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
  const margin = useContentMargin();
  const isActionInHeader = useIsLandscapePhone();
  const phaseKey = `${getDisplayedIndex(session)}/${session.attempts.length}`;
  const action = footer && <View style={isActionInHeader && styles.headerAction}>{footer}</View>;
  const hasFooter = Boolean(footer) && !isActionInHeader;
  const recordLearnUse = useAppStore((state) => state.recordLearnUse);

  function openLearn(): void {
    recordLearnUse(session.id);
    onOpenLearn();
  }

  return (
    <PageSurface>
      <View style={[styles.header, { paddingLeft: margin - SPACE.md, paddingRight: margin }]}>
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
        {isActionInHeader && action}
      </View>
      <PinnedLayout pinned={pinned}>
        <PageScrollView resetKey={phaseKey} hasFooter={hasFooter}>
          {children}
        </PageScrollView>
      </PinnedLayout>
      {hasFooter && <PageFooter>{action}</PageFooter>}
    </PageSurface>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACE.xs },
  learnButton: { marginLeft: SPACE.md },
  headerAction: { flex: 1, marginLeft: SPACE.md },
});

import { useDeferredValue, type PropsWithChildren, type ReactElement } from 'react';

import { HideableView } from '@/components/controls/HideableView';
import { StripViewer, type StripViewerProps } from '@/components/strip/StripViewer';
import type { StripKey } from '@/ecg/strip';
import { MODES } from '@/quiz/modes';
import { getQuestion, type Session } from '@/quiz/session';

import { getDisplayedIndex } from './getDisplayedIndex';
import { findStripKey, getCachedStrip } from './useQuestionStrip';

export type QuestionViewerProps = Omit<StripViewerProps, 'strip' | 'hasCalipers'>;

function KeyedViewer({
  stripKey,
  ...viewerProps
}: QuestionViewerProps & { readonly stripKey: StripKey | null }): ReactElement | null {
  return stripKey && <StripViewer hasCalipers strip={getCachedStrip(stripKey)} {...viewerProps} />;
}

/** A back buffer renders its new children after the frame that hid it. */
function ViewerBuffer({
  isFront,
  children,
}: PropsWithChildren<{ readonly isFront: boolean }>): ReactElement {
  const deferredChildren = useDeferredValue(children, null);
  return <HideableView isHidden={!isFront}>{isFront ? children : deferredChildren}</HideableView>;
}

/** Only a question that opens on plain paper can be drawn ahead. The others share one buffer. */
function getBufferIndex(session: Session, questionIndex: number): number {
  const isNaming = getQuestion(session, questionIndex)?.kind === 'strip';
  return isNaming && !MODES[session.mode].hasSweep ? questionIndex % 2 : 0;
}

/** The displayed question's strip, double-buffered so that the next one is drawn before its tap. */
export function QuestionStrip({
  session,
  ...viewerProps
}: QuestionViewerProps & { readonly session: Session }): ReactElement[] {
  const questionIndex = getDisplayedIndex(session);
  const frontIndex = getBufferIndex(session, questionIndex);
  const isNextDrawn = getBufferIndex(session, questionIndex + 1) !== frontIndex;
  const nextKey = isNextDrawn ? findStripKey(session, questionIndex + 1) : null;
  return [0, 1].map((bufferIndex) => (
    <ViewerBuffer key={bufferIndex} isFront={bufferIndex === frontIndex}>
      {bufferIndex === frontIndex ? (
        // A drag that outlasts its question goes on scrolling the back buffer.
        <KeyedViewer
          resetKey="front"
          stripKey={findStripKey(session, questionIndex)}
          {...viewerProps}
        />
      ) : (
        <KeyedViewer stripKey={nextKey} maxHeight={viewerProps.maxHeight} />
      )}
    </ViewerBuffer>
  ));
}

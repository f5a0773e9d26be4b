import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';

/** When its screen is uncovered, returns the keyboard's focus to the control that last had it. */
export function FocusRestorer({ children }: PropsWithChildren): ReactElement {
  const lastFocusedRef = useRef<HTMLElement>(null);
  const isScreenFocused = useIsFocused();
  useEffect(() => {
    if (isScreenFocused) lastFocusedRef.current?.focus({ preventScroll: true });
  }, [isScreenFocused]);

  return (
    <div
      onFocus={({ target }) => {
        lastFocusedRef.current = target;
      }}
      style={{ display: 'contents' }}
    >
      {children}
    </div>
  );
}

import type { PropsWithChildren, ReactNode } from 'react';

/** The native stack moves the focus itself when a screen is uncovered. */
export function FocusRestorer({ children }: PropsWithChildren): ReactNode {
  return children;
}

import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** Mounts its children after the first frame. For the end of a page, where nothing moves for them. */
export function DeferredContent({ children }: PropsWithChildren): ReactNode {
  const isFirstRender = useDeferredValue(false, true);
  return isFirstRender ? null : children;
}

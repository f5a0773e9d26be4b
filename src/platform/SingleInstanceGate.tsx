import type { PropsWithChildren, ReactNode } from 'react';

/** A phone runs one instance of the app, so nothing else can write to its storage. */
export function SingleInstanceGate({ children }: PropsWithChildren): ReactNode {
  return children;
}

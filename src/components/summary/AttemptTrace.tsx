import type { ReactElement } from 'react';

import { SmallTrace } from '@/components/strip/SmallTrace';
import { getStripKey, type Attempt } from '@/quiz/question';

/** The strip that `attempt` was asked on, if it had one. */
export function AttemptTrace({ attempt }: { readonly attempt: Attempt }): ReactElement | null {
  const stripKey = getStripKey(attempt);
  return stripKey && <SmallTrace stripKey={stripKey} />;
}

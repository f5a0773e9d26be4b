import type { ReactElement, ReactNode } from 'react';

import { RowPanel } from '@/components/controls/RowPanel';
import { FINDING_KINDS } from '@/ecg/findings/findingKinds';
import type { Criteria } from '@/ecg/rhythmDef';

import { FindingRow } from './FindingRow';

interface CriteriaTableProps {
  readonly criteria: Criteria;
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
}

export function CriteriaTable({ criteria, header, footer }: CriteriaTableProps): ReactElement {
  return (
    <RowPanel>
      {header}
      {FINDING_KINDS.map((kind) => (
        <FindingRow key={kind} kind={kind} text={criteria[kind].summary} />
      ))}
      {footer}
    </RowPanel>
  );
}

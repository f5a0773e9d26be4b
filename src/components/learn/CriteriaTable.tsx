import type { ReactElement, ReactNode } from 'react';

import { RowPanel } from '@/components/controls/RowPanel';
import { listShownKinds } from '@/ecg/findings/findingKinds';
import { resolveText } from '@/ecg/formatInterval';
import type { Criteria } from '@/ecg/rhythmDef';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { FindingRow } from './FindingRow';

interface CriteriaTableProps {
  readonly criteria: Criteria;
  /** Shows only the header and footer. */
  readonly isCollapsed?: boolean;
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
}

export function CriteriaTable({
  criteria,
  isCollapsed,
  header,
  footer,
}: CriteriaTableProps): ReactElement {
  const unit = useIntervalUnit();
  const kinds = isCollapsed ? [] : listShownKinds(!criteria.pacing.allowed.includes('none'));
  return (
    <RowPanel>
      {header}
      {kinds.map((kind) => (
        <FindingRow key={kind} kind={kind} text={resolveText(criteria[kind].summary, unit)} />
      ))}
      {footer}
    </RowPanel>
  );
}

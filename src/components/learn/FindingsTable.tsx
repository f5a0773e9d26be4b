import type { ReactElement } from 'react';

import { RowPanel } from '@/components/controls/RowPanel';
import { Touchable } from '@/components/controls/Touchable';
import { LEARN_TEXT } from '@/constants/learnText';
import { FINDING_NAMES, listShownKinds, type FindingKind } from '@/ecg/findings/findingKinds';
import { readFindings } from '@/ecg/findings/readFindings';
import type { Strip } from '@/ecg/strip';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { FindingRow } from './FindingRow';

interface FindingsTableProps {
  readonly strip: Strip;
  /** Undefined while the strip shows its deciding findings. */
  readonly selectedKind: FindingKind | undefined;
  /** Called with undefined when the selected row is pressed again. */
  readonly onSelectKind: (kind: FindingKind | undefined) => void;
}

export function FindingsTable({
  strip,
  selectedKind,
  onSelectKind,
}: FindingsTableProps): ReactElement {
  const findings = readFindings(strip, useIntervalUnit());
  return (
    <RowPanel>
      {listShownKinds(strip.pacingSpikes.length > 0).map((kind) => {
        const isSelected = kind === selectedKind;
        return (
          <Touchable
            key={kind}
            role="checkbox"
            aria-label={`${FINDING_NAMES[kind]}: ${findings[kind].summary}`}
            aria-checked={isSelected}
            accessibilityHint={LEARN_TEXT.findingHint}
            onPress={() => onSelectKind(isSelected ? undefined : kind)}
          >
            <FindingRow
              kind={kind}
              text={findings[kind].summary}
              icon={isSelected ? 'eye' : 'eye-outline'}
              isHighlighted={isSelected}
            />
          </Touchable>
        );
      })}
    </RowPanel>
  );
}

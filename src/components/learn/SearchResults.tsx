import type { ReactElement } from 'react';

import { EmptyPanel } from '@/components/controls/EmptyPanel';
import { PillButton } from '@/components/controls/PillButton';
import { RowPanel } from '@/components/controls/RowPanel';
import { Typography } from '@/components/controls/Typography';
import { useAnnouncement } from '@/components/controls/useAnnouncement';
import { LEARN_TEXT } from '@/constants/learnText';
import type { RhythmId } from '@/ecg/rhythmIds';
import { searchRhythms } from '@/ecg/searchRhythms';

import { LessonRow } from './LessonRow';

interface SearchResultsProps {
  readonly query: string;
  readonly dueIds: readonly RhythmId[];
  readonly onClear: () => void;
}

export function SearchResults({ query, dueIds, onClear }: SearchResultsProps): ReactElement {
  const { formatCount, emptyTitle, emptyMessage, showAll } = LEARN_TEXT.search;
  const rhythmIds = searchRhythms(query);
  const countText = formatCount(rhythmIds.length);
  const liveRegionProps = useAnnouncement(countText);
  return (
    <>
      <Typography {...liveRegionProps} variant="caption" color="muted">
        {countText}
      </Typography>
      {rhythmIds.length > 0 ? (
        <RowPanel>
          {rhythmIds.map((rhythmId) => (
            <LessonRow
              key={rhythmId}
              lessonId={rhythmId}
              isDue={dueIds.includes(rhythmId)}
              isTraceDrawn
            />
          ))}
        </RowPanel>
      ) : (
        <EmptyPanel icon="search-outline" title={emptyTitle} message={emptyMessage}>
          <PillButton tone="outline" label={showAll} onPress={onClear} />
        </EmptyPanel>
      )}
    </>
  );
}

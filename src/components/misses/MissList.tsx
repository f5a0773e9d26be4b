import type { ReactElement } from 'react';

import { EmptyPanel } from '@/components/controls/EmptyPanel';
import { PillButton } from '@/components/controls/PillButton';
import { PagedList } from '@/components/progress/PagedList';
import { useBottomMargin, useContentMargin } from '@/components/shell/contentLayout';
import { navigateToPractice } from '@/components/shell/navigateToPractice';
import { MISS_TEXT } from '@/constants/missText';
import { SHELL_TEXT } from '@/constants/shellText';
import { getMissId, type Miss } from '@/progress/misses';

import { MissRow } from './MissRow';

interface MissListProps {
  readonly misses: readonly Miss[];
  readonly missState: 'open' | 'resolved';
  readonly header: ReactElement;
}

export function MissList({ misses, missState, header }: MissListProps): ReactElement {
  const contentPadding = {
    paddingHorizontal: useContentMargin(),
    paddingBottom: useBottomMargin(),
  };
  return (
    <PagedList
      data={misses}
      keyExtractor={getMissId}
      renderItem={({ item }) => <MissRow miss={item} />}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyPanel icon="checkmark-done-outline" {...MISS_TEXT.empty[missState]}>
          {missState === 'open' && (
            <PillButton label={SHELL_TEXT.goToPractice} onPress={navigateToPractice} />
          )}
        </EmptyPanel>
      }
    />
  );
}

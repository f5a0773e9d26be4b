import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@/components/controls/ConfirmDialog';
import { Glyph } from '@/components/controls/Glyph';
import { useTabContentPadding } from '@/components/shell/contentLayout';
import { getSessionTitle, MODE_ICONS } from '@/constants/modeText';
import { PROGRESS_TEXT } from '@/constants/progressText';
import type { Session } from '@/quiz/session';
import { useAppStore } from '@/state/appStoreContext';

import { DeletableRow } from './DeletableRow';
import { PagedList } from './PagedList';

interface SessionHistoryListProps {
  readonly sessions: readonly Session[];
  /** The rest of the page, which scrolls with the list. */
  readonly header: ReactElement;
}

export function SessionHistoryList({ sessions, header }: SessionHistoryListProps): ReactElement {
  const contentPadding = useTabContentPadding();
  const timeZone = useAppStore((state) => state.timeZone);
  const deleteSession = useAppStore((state) => state.deleteSession);
  const [sessionToDelete, setSessionToDelete] = useState<Session | null>(null);
  return (
    <>
      <PagedList
        data={sessions}
        keyExtractor={({ id }) => id}
        contentContainerStyle={contentPadding}
        ListHeaderComponent={header}
        renderItem={({ item: session }) => (
          <DeletableRow
            leading={<Glyph name={MODE_ICONS[session.mode]} color="accent" />}
            title={getSessionTitle(session)}
            detail={PROGRESS_TEXT.formatSessionDetail(session, timeZone)}
            onPress={() => router.navigate(`/session/${session.id}`)}
            deleteLabel={PROGRESS_TEXT.formatDeleteLabel(session, timeZone)}
            onDelete={() => setSessionToDelete(session)}
          />
        )}
      />
      {sessionToDelete && (
        <ConfirmDialog
          isOpen
          {...PROGRESS_TEXT.deleteSession}
          message={PROGRESS_TEXT.formatDeleteMessage(sessionToDelete, timeZone)}
          onCancel={() => setSessionToDelete(null)}
          onConfirm={() => {
            deleteSession(sessionToDelete.id);
            setSessionToDelete(null);
          }}
        />
      )}
    </>
  );
}

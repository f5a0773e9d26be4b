import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/controls/ConfirmDialog';
import { Glyph } from '@/components/controls/Glyph';
import { ModalSheet } from '@/components/controls/ModalSheet';
import { NavigationRow } from '@/components/controls/NavigationRow';
import { RowPanel } from '@/components/controls/RowPanel';
import { useKeyedState } from '@/components/controls/useKeyedState';
import { VerdictGlyph } from '@/components/controls/VerdictGlyph';
import { describeAttempt } from '@/constants/attemptText';
import { HISTORY_ROW_TEXT } from '@/constants/historyRowText';
import { getSessionTitle, MODE_ICONS } from '@/constants/modeText';
import type { SessionGroup } from '@/progress/history';
import { useAppStore } from '@/state/appStoreContext';
import { useIntervalUnit } from '@/state/useIntervalUnit';

import { DeletableRow } from './DeletableRow';

interface HistoryRowProps {
  readonly sessions: SessionGroup;
}

export function HistoryRow({ sessions }: HistoryRowProps): ReactElement {
  const timeZone = useAppStore((state) => state.timeZone);
  const deleteSession = useAppStore((state) => state.deleteSession);
  const [session] = sessions;
  // Keyed, since the list recycles a row for another session.
  const [modal, setModal] = useKeyedState<'retries' | 'delete' | null>(session.id, null);
  const closeModal = (): void => setModal(null);

  function openRow(): void {
    if (sessions.length > 1) setModal('retries');
    else router.navigate(`/session/${session.id}`);
  }

  return (
    <>
      <DeletableRow
        leading={<Glyph name={MODE_ICONS[session.mode]} color="accent" />}
        title={getSessionTitle(session)}
        detail={HISTORY_ROW_TEXT.formatDetail(sessions, timeZone)}
        onPress={openRow}
        deleteLabel={HISTORY_ROW_TEXT.formatDeleteLabel(sessions, timeZone)}
        onDelete={() => setModal('delete')}
      />
      {modal === 'retries' && <RetrySheet sessions={sessions} onClose={closeModal} />}
      {modal === 'delete' && (
        <ConfirmDialog
          {...HISTORY_ROW_TEXT.describeDeletion(sessions, timeZone)}
          onCancel={closeModal}
          onConfirm={() => {
            closeModal();
            deleteSession(...sessions.map(({ id }) => id));
          }}
        />
      )}
    </>
  );
}

interface RetrySheetProps extends HistoryRowProps {
  readonly onClose: () => void;
}

function RetrySheet({ sessions, onClose }: RetrySheetProps): ReactElement {
  const unit = useIntervalUnit();
  return (
    <ModalSheet title={HISTORY_ROW_TEXT.retries} onClose={onClose}>
      <RowPanel>
        {sessions.flatMap(({ id, attempts }) =>
          attempts.map((attempt) => {
            const { subject, verdict } = describeAttempt(attempt, unit);
            return (
              <NavigationRow
                key={id}
                leading={<VerdictGlyph isCorrect={attempt.isCorrect} />}
                title={subject}
                detail={verdict}
                onPress={() => {
                  onClose();
                  router.navigate(`/session/${id}/1`);
                }}
              />
            );
          }),
        )}
      </RowPanel>
    </ModalSheet>
  );
}

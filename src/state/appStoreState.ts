import type { StoreApi } from 'zustand/vanilla';

import type { LocalDate } from '@/calendar/localDate';
import type { TimeZone } from '@/calendar/wallClock';
import type { BasicsTopicId, LessonId } from '@/progress/lessons';
import type { LearnerSettings } from '@/progress/profile';
import type { Replay } from '@/progress/replay';
import type { Answer, AttemptKey } from '@/quiz/question';
import type { Session } from '@/quiz/session';
import type { SessionOptions } from '@/quiz/sessionConfig';
import type { WatchEvent } from '@/quiz/watch';
import type { Backup, BackupFault } from '@/storage/backupFormat';
import type { SavedData, SaveStatus } from '@/storage/savedData';

export interface AppData extends SavedData, Replay {
  readonly isLoaded: boolean;
  readonly saveStatus: SaveStatus;
  /** Whether this launch found data malformed or missing, and the learner has yet to dismiss the notice. */
  readonly hasSalvageNotice: boolean;
  /** The automatic copy, while it is on offer because storage came up empty. */
  readonly recoveryBackup: Backup | null;
  readonly timeZone: TimeZone;
  /** The learner's date, which changes at `profile.dayStartHour`. */
  readonly today: LocalDate;
  /** The sessions of `history` that are in progress, oldest first; at most one for each mode. */
  readonly openSessions: readonly Session[];
  /** The ids of the sessions of `history` whose result is unseen, oldest first. */
  readonly unseenResultIds: readonly string[];
  /** Sessions that ended with no answers. They are held for their result screens and not saved. */
  readonly discardedSessions: readonly Session[];
}

export interface StartOptions extends SessionOptions {
  /** Review: the misses to retry. Defaults to every open miss. */
  readonly misses?: readonly AttemptKey[];
}

/** An action does nothing if its session has ended or `questionIndex` is not the current one. */
export interface SessionActions {
  /** Returns the id of the new or resumed session, or null if there is nothing to ask. */
  readonly startSession: (options: StartOptions) => string | null;
  /** In a Mock Exam this sets the question's draft. */
  readonly answerQuestion: (sessionId: string, questionIndex: number, answer: Answer) => void;
  /** Answers an ABG or reading step. The last ABG step makes the attempt. */
  readonly answerStep: (
    sessionId: string,
    questionIndex: number,
    stepId: string,
    optionId: string,
  ) => void;
  readonly recordWatchEvent: (sessionId: string, questionIndex: number, event: WatchEvent) => void;
  /** Leaves the explanation of `questionIndex`. */
  readonly goToNextQuestion: (sessionId: string, questionIndex: number) => void;
  readonly toggleFlag: (sessionId: string, questionIndex: number) => void;
  /** Mock Exam: shows the question at `targetIndex`. */
  readonly jumpToQuestion: (sessionId: string, targetIndex: number) => void;
  readonly recordLearnUse: (sessionId: string) => void;
  readonly submitExam: (sessionId: string) => void;
  readonly quitSession: (sessionId: string) => void;
}

export interface ProfileActions {
  readonly acceptDisclaimer: () => void;
  readonly updateSettings: (settings: Partial<LearnerSettings>) => void;
  readonly saveLessonPosition: (topicId: BasicsTopicId, partIndex: number) => void;
  readonly markLessonRead: (lessonId: LessonId) => void;
}

export interface HistoryActions {
  readonly markResultSeen: (sessionId: string) => void;
  /** Replays the history once, however many sessions it deletes. */
  readonly deleteSession: (...sessionIds: string[]) => void;
  readonly deleteMiss: (miss: AttemptKey) => void;
}

export type SaveBackupResult = 'saved' | 'cancelled' | 'saveFailed';
export type OpenBackupResult = Backup | BackupFault | 'cancelled' | 'tooLarge' | 'readFailed';

/** None of these rejects. */
export interface BackupActions {
  readonly saveBackup: () => Promise<SaveBackupResult>;
  /** Lets the learner pick a file, and reads it without changing anything. */
  readonly openBackup: () => Promise<OpenBackupResult>;
  /** Resolves to false, with nothing changed, if storage refuses. */
  readonly restoreBackup: (backup: Backup) => Promise<boolean>;
  /** Clears everything except the acceptance of the disclaimer. Resolves as restoreBackup does. */
  readonly resetAll: () => Promise<boolean>;
  /** Does nothing if today's copy exists. After a failure the previous copy stays. */
  readonly saveAutomaticCopy: () => void;
}

interface LifecycleActions {
  /** Never rejects, and reads storage only once. No other action has an effect before it ends. */
  readonly loadState: () => Promise<void>;
  /** Saves the time of timed sessions, retries any failed write, and resolves when all is written. */
  readonly flushWrites: () => Promise<void>;
  readonly declineRecovery: () => void;
  readonly dismissSalvageNotice: () => void;
  /** Updates `today` and ends overdue sessions. */
  readonly refreshClock: () => void;
  /** As refreshClock, which can take a minute to notice a new time zone. */
  readonly refreshTimeZone: () => void;
  /** The injected clock, for countdowns. */
  readonly getNowMs: () => number;
  /** The injected source of seeds, for the examples in Learn. */
  readonly createSeed: () => number;
}

export type AppStoreState = AppData &
  SessionActions &
  ProfileActions &
  HistoryActions &
  BackupActions &
  LifecycleActions;

export type AppStore = StoreApi<AppStoreState>;

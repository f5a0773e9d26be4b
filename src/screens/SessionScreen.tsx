import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionView } from '@/components/session/SessionView';
import { useAppStore } from '@/state/appStoreContext';
import { selectSession } from '@/state/selectors';

import { NotFoundScreen } from './NotFoundScreen';

export function SessionScreen(): ReactElement {
  const { sessionId } = useLocalSearchParams<{ sessionId: string }>();
  const session = useAppStore((state) => selectSession(state, sessionId));
  return session ? <SessionView key={session.id} session={session} /> : <NotFoundScreen />;
}

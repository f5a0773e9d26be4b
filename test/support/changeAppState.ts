import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the live listeners of React Native's AppState mock. No timer runs. */
export async function changeAppState(status: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => {
    calls.forEach(([eventName, listener], index) => {
      const isRemoved = results[index].value.remove.mock.calls.length > 0;
      if (eventName === 'change' && !isRemoved) listener(status);
    });
  });
}

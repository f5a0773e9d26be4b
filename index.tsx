/// <reference types="expo/types/metro-require" />

// Must be the first import, or Fast Refresh does not work on the web.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { getCalendars } from 'expo-localization';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { generateCase } from '@/abg/generateCase';
import { AppProvider } from '@/components/shell/AppProvider';
import { deviceFiles } from '@/platform/deviceFiles';
import { deviceStorage } from '@/platform/deviceStorage';
import { OfflineSupport } from '@/platform/OfflineSupport';
import { signalVerdict } from '@/platform/signalVerdict';
import { SingleInstanceGate } from '@/platform/SingleInstanceGate';
import { sampleSeed } from '@/random/sampling';
import type { AppDependencies } from '@/state/appDependencies';

const dependencies: AppDependencies = {
  storage: deviceStorage,
  files: deviceFiles,
  clock: { getNowMs: () => Date.now(), getTimeZone: () => getCalendars()[0].timeZone },
  haptics: { signalVerdict },
  questionSource: { createSeed: () => sampleSeed(Math.random), createAbgCase: generateCase },
};

function App(): ReactElement {
  return (
    <SingleInstanceGate>
      <AppProvider dependencies={dependencies}>
        <ExpoRoot context={require.context('./app')} />
        <OfflineSupport />
      </AppProvider>
    </SingleInstanceGate>
  );
}

void preventAutoHideAsync();
registerRootComponent(App);

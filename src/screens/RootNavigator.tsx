import { DefaultTheme, Stack, ThemeProvider, useNavigation } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusRestorer } from '@/components/shell/FocusRestorer';
import { SaveWarning } from '@/components/shell/SaveWarning';
import { SessionLauncher } from '@/components/shell/SessionLauncher';
import { useColors } from '@/design/colorScheme';
import { useAppStore } from '@/state/appStoreContext';

import { CrashScreen } from './CrashScreen';
import { RecoveryScreen } from './RecoveryScreen';
import { WelcomeScreen } from './WelcomeScreen';

/**
 * The router saves the first history entry before its routes have keys, so the browser's Back would
 * remount that screen and lose its scroll position. Any change of state saves the entry again.
 */
function useRefreshFirstHistoryEntry(): void {
  const navigation = useNavigation();
  useEffect(() => {
    if (Platform.OS === 'web') navigation.setParams(undefined);
  }, [navigation]);
}

/** Every route shows the disclaimer until it is accepted, so no link can bypass it. */
export function RootNavigator(): ReactElement {
  useRefreshFirstHistoryEntry();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isAccepted = useAppStore((state) => state.profile.disclaimerAcceptedAtMs !== null);
  const recoveryBackup = useAppStore((state) => state.recoveryBackup);
  // The native stack shows the theme's background behind its screens during a transition.
  const navigationTheme = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: colors.page },
  };
  return (
    <View style={[styles.root, { paddingTop: insets.top, backgroundColor: colors.page }]}>
      <SaveWarning />
      <ThemeProvider value={navigationTheme}>
        <SessionLauncher>
          <Stack
            screenLayout={({ children }) => {
              if (recoveryBackup) return <RecoveryScreen backup={recoveryBackup} />;
              return isAccepted ? <FocusRestorer>{children}</FocusRestorer> : <WelcomeScreen />;
            }}
            unstable_screenErrorBoundary={CrashScreen}
            screenOptions={{
              headerShown: false,
              animation: isMotionReduced ? 'none' : 'default',
              // From iOS 26 any horizontal drag goes back by default, which competes with a strip.
              fullScreenGestureEnabled: false,
            }}
          >
            <Stack.Screen name="(tabs)" />
            {/* A caliper can sit at the left edge, where iOS's back gesture starts. */}
            <Stack.Screen name="session/[sessionId]/index" options={{ gestureEnabled: false }} />
          </Stack>
        </SessionLauncher>
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement, type ReactNode } from 'react';

import { SCHEME_COLORS, type ColorScheme } from './colors';
import { ColorSchemeContext } from './colorScheme';
import { setSystemChromeScheme } from './setSystemChromeScheme';
import { useIsSystemDark } from './useIsSystemDark';

interface ColorSchemeProviderProps {
  readonly setting: ColorScheme | 'system';
  readonly children: ReactNode;
}

export function ColorSchemeProvider({ setting, children }: ColorSchemeProviderProps): ReactElement {
  const systemScheme = useIsSystemDark() ? 'dark' : 'light';
  const scheme = setting === 'system' ? systemScheme : setting;
  const barContentStyle = scheme === 'dark' ? 'light' : 'dark';

  useEffect(() => {
    setSystemChromeScheme(scheme, setting === 'system');
    void setBackgroundColorAsync(SCHEME_COLORS[scheme].page);
  }, [scheme, setting]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={barContentStyle} />
      <NavigationBar style={barContentStyle} />
      {children}
    </ColorSchemeContext>
  );
}

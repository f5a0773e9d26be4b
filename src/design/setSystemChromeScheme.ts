import { Appearance } from 'react-native';

import type { ColorScheme } from './colors';

/** Themes what the operating system draws: scroll indicators and Android's navigation bar. */
export function setSystemChromeScheme(scheme: ColorScheme, isFollowingSystem: boolean): void {
  Appearance.setColorScheme(isFollowingSystem ? 'unspecified' : scheme);
}

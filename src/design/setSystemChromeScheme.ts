import { Appearance } from 'react-native';

import type { ColorScheme } from './colors';

/** Themes what the operating system draws, such as scroll indicators and text selection menus. */
export function setSystemChromeScheme(scheme: ColorScheme, isFollowingSystem: boolean): void {
  Appearance.setColorScheme(isFollowingSystem ? 'unspecified' : scheme);
}

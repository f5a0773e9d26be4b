import { SCHEME_COLORS, type ColorScheme } from './colors';

/** index.html reads this key for the first paint, which cannot wait for IndexedDB. */
const FIRST_PAINT_KEY = 'marchout-theme';

function saveFirstPaintScheme(scheme: ColorScheme | ''): void {
  try {
    localStorage.setItem(FIRST_PAINT_KEY, scheme);
  } catch {
    // Storage is blocked or full, so the first paint follows the system.
  }
}

/** Themes what the browser draws: scroll bars, focus rings and the toolbar. */
export function setSystemChromeScheme(scheme: ColorScheme, isFollowingSystem: boolean): void {
  saveFirstPaintScheme(isFollowingSystem ? '' : scheme);
  document.documentElement.style.colorScheme = scheme;
  for (const meta of document.querySelectorAll('meta[name="theme-color"]')) {
    meta.setAttribute('content', SCHEME_COLORS[scheme].page);
  }
}

import { SCHEME_COLORS, type ColorScheme } from './colors';

/** Themes what the browser draws: scroll bars, focus rings and the toolbar. */
export function setSystemChromeScheme(scheme: ColorScheme): void {
  document.documentElement.style.colorScheme = scheme;
  for (const meta of document.querySelectorAll('meta[name="theme-color"]')) {
    meta.setAttribute('content', SCHEME_COLORS[scheme].page);
  }
}

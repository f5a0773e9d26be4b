import { createContext, useContext } from 'react';

import { SCHEME_COLORS, type ColorScheme, type Colors } from './colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return SCHEME_COLORS[useContext(ColorSchemeContext)];
}

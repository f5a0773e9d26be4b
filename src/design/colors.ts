export type ColorScheme = 'light' | 'dark';

const FILL_COLORS = {
  crimson: '#A3203A',
  crimsonDeep: '#7F162C',
  tile: '#41233A',
  onFill: '#FFF6F1',
  onFillMuted: '#F0DCDD',
};

const LIGHT_COLORS = {
  ...FILL_COLORS,
  page: '#FAF4EE',
  card: '#FFFCF9',
  paper: '#FFFAF6',
  text: '#221520',
  muted: '#6A5660',
  border: '#E2D2CB',
  smallBox: '#F4D5D2',
  largeBox: '#E3A09E',
  accent: '#A3203A',
  measurement: '#1D5C9E',
  correct: '#17693F',
  incorrect: '#B83A0B',
  muscle: '#F4D5D2',
  conductionSystem: '#41233A',
  depolarized: '#B3D1F1',
  unknownChamber: '#DAD5D6',
  translucentCard: '#FFFCF9D9',
  scrim: '#22152099',
  shadow: '#41233A29',
};

export type ColorRole = keyof typeof LIGHT_COLORS;
export type Colors = Readonly<Record<ColorRole, string>>;

const DARK_COLORS: Colors = {
  ...FILL_COLORS,
  page: '#1A1118',
  card: '#2A1C28',
  paper: '#21151F',
  text: '#F7EDF0',
  muted: '#BEA9B7',
  border: '#4C3648',
  smallBox: '#3A2635',
  largeBox: '#6A4257',
  accent: '#F59AAA',
  measurement: '#8CC2FA',
  correct: '#6FDBA0',
  incorrect: '#FFA27A',
  muscle: '#523245',
  conductionSystem: '#BEA9B7',
  depolarized: '#31609A',
  unknownChamber: '#666166',
  translucentCard: '#2A1C28D9',
  scrim: '#000000A6',
  shadow: '#00000066',
};

export const SCHEME_COLORS: Readonly<Record<ColorScheme, Colors>> = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
};

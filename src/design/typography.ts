import { StyleSheet } from 'react-native';

export const FONT_FAMILY = {
  headline: 'BricolageGrotesque_800ExtraBold',
  prose: 'Inter_400Regular',
  proseStrong: 'Inter_600SemiBold',
  figure: 'JetBrainsMono_500Medium',
} as const;

const { headline, prose, proseStrong, figure } = FONT_FAMILY;

export const TEXT_STYLES = StyleSheet.create({
  display: { fontFamily: headline, fontSize: 38, lineHeight: 44, letterSpacing: -1 },
  title: { fontFamily: headline, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  heading: { fontFamily: headline, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  button: { fontFamily: proseStrong, fontSize: 16, lineHeight: 22 },
  // Safari on iOS zooms the page when a field with smaller text takes focus.
  field: { fontFamily: prose, fontSize: 16 },
  body: { fontFamily: prose, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: proseStrong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: prose, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: proseStrong, fontSize: 13, lineHeight: 16 },
  tile: { fontFamily: proseStrong, fontSize: 13, lineHeight: 16, letterSpacing: -0.3 },
  tab: { fontFamily: proseStrong, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: figure,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  figureHero: { fontFamily: figure, fontSize: 38, lineHeight: 46 },
  figureLarge: { fontFamily: figure, fontSize: 30, lineHeight: 36 },
  figure: { fontFamily: figure, fontSize: 15, lineHeight: 22 },
  figureSmall: { fontFamily: figure, fontSize: 12, lineHeight: 16 },
});

export type TextVariant = keyof typeof TEXT_STYLES;

// Large styles grow less than body text, as the system's own do, so that words stay whole.
export const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.2,
  title: 1.5,
  heading: 1.7,
  figureHero: 1.25,
  figureLarge: 1.25,
  tab: 1.2,
};

export const BAR_MAX_FONT_SCALE = 1.25;

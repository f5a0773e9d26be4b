export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const CORNER = { hero: 32, tile: 24, control: 18, label: 6, pill: 999 } as const;

export const SIZE = {
  touchTarget: 44,
  doubleTapRadius: 32,
  button: 50,
  option: 48,
  chip: 34,
  choiceTrack: 186,
  switchTrack: 50,
  switchThumb: 22,
  border: 1,
  meter: 5,
  gaugeTrack: 6,
  gaugeMarker: 12,
  medal: 36,
  resultDot: 9,
  resultRing: 2,
  percentColumn: 40,
  panelMinWidth: 264,
  listDrawDistance: 200,
  pageEndDistance: 280,
  tabBar: 62,
  tabBarMaxWidth: 460,
  shortWindowHeight: 480,
  tallSafeHeight: 730,
  largeTileWindowHeight: 950,
  wideWindowWidth: 620,
  contentMaxWidth: 720,
  stripMaxWidth: 1050,
  dialogMaxWidth: 400,
  tileMinWidth: 136,
  modeTileMinWidth: 100,
  sideColumn: 360,
  sessionHeader: 52,
  questionNote: 34,
  tallAnswerArea: 316,
  shortAnswerArea: 206,
  /** The mean content width that a row of family chips needs for each. */
  familyChipWidth: 51,
  numberInputMinWidth: 86,
  rowAnswerMinWidth: 82,
  answerGap: 6,
  answerMinWidth: 92,
} as const;

export const ICON_SIZE = { xs: 12, sm: 16, md: 20, lg: 24, xl: 40 } as const;

export const OPACITY = { pressed: 0.7, disabled: 0.45, flash: 0.25 } as const;

export const DURATION_MS = { fast: 200, slow: 350, doubleTap: 300, scrollEvent: 16 } as const;

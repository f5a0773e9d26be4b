/** Sizes on and around the ECG paper, in points. */
export const STRIP_SIZE = {
  minMillimeter: 5,
  maxMillimeter: 8,
  smallBoxLine: 0.6,
  largeBoxLine: 1,
  traceLine: 1.6,
  overviewLine: 1,
  heroLine: 1.8,
  markLine: 1.5,
  markDash: 4,
  minCircleRadius: 20,
  bracketHeight: 7,
  timeTickWidth: 2,
  timeTickHeight: 15,
  /** It holds the legend, or the caliper readout. */
  topMargin: 24,
  /** The trace never enters it. It holds the caliper handles, or a bracket and its label. */
  bottomMargin: 32,
  legendFont: 10,
  labelFont: 12,
  caliperHandle: 20,
  /** Above the paper's bottom edge, far enough that a low touch misses the overview. */
  caliperBarOffset: 20,
  /** Handles spread to this distance on a short span, so that each has its own touch target. */
  caliperMinBar: 68,
  caliperBar: 3,
  caliperTip: 5,
  readoutFont: 12.5,
  heroHeight: 56,
  /** From this width, the overview shares a row with the caliper tools. */
  singleRowMinWidth: 640,
  /** Below this width, the caliper tools displace the description button. */
  allToolsMinWidth: 360,
} as const;

export const STRIP_ZOOM = 2;

export const STRIP_OPACITY = { band: 0.12 } as const;

/** The advance of every JetBrains Mono glyph, as a fraction of the font size. */
export const FIGURE_ADVANCE_EM = 0.6;

/** The paper does not grow with the system's text size, so the text on it grows only this far. */
export const PAPER_MAX_FONT_SCALE = 1.15;

/** Sizes on and around the ECG paper, in points. */
export const STRIP_SIZE = {
  minMillimeter: 4,
  /** Where the width shows three seconds, and not six. */
  maxCloseUpMillimeter: 6,
  maxMillimeter: 8,
  smallBoxLine: 0.6,
  largeBoxLine: 1,
  /** Beyond this size of small box, grid lines thicken in proportion, so that boxes can be counted. */
  thinGridMillimeter: 10,
  traceLine: 1.6,
  overviewLine: 1.1,
  heroLine: 1.8,
  markLine: 1.5,
  markDash: 4,
  minCircleRadius: 20,
  bracketHeight: 7,
  timeTickWidth: 2,
  timeTickHeight: 15,
  overviewTickHeight: 8,
  /** The lane at the top of the paper for the legend, a caption or the caliper readout. */
  textLane: 20,
  /** The lane under the trace for a bracket and its label. */
  bracketLane: 40,
  /** A row of labels, with its gap. */
  labelLane: 22,
  /** The lane at the bottom of the paper for the caliper handles. */
  handleLane: 32,
  /** The same for the cursor's handle. */
  cursorLane: 20,
  /** A typical label, such as "R-R 800 ms". */
  labelWidth: 84,
  minCroppedTrace: 44,
  /** Room for a trace and two rows of counts. */
  minOverviewHeight: 76,
  miniOverviewHeight: 34,
  legendFont: 10,
  labelFont: 12,
  caliperHandle: 20,
  /** Above the paper's bottom edge, far enough that a low touch misses the toolbar. */
  caliperBarOffset: 20,
  /** Handles spread to this distance on a short span, so that each has its own touch target. */
  caliperMinBar: 68,
  caliperBar: 3,
  caliperTip: 5,
  marchHandle: 12,
  readoutFont: 12.5,
  heroHeight: 56,
  smallTraceHeight: 44,
  /** Below this width, the caliper tools displace the description button. */
  allToolsMinWidth: 375,
} as const;

export const STRIP_ZOOM = 2;

export const STRIP_OPACITY = { band: 0.12 } as const;

/** The advance of every JetBrains Mono glyph, as a fraction of the font size. */
export const FIGURE_ADVANCE_EM = 0.6;

/** The paper does not grow with the system's text size, so the text on it grows only this far. */
export const PAPER_MAX_FONT_SCALE = 1.15;

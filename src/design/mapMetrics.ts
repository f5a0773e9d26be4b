export const ACID_BASE_MAP = {
  initialWidth: 300,
  height: 290,
  /** The space outside the plot, for ticks and axis titles. */
  axisLeft: 22,
  axisRight: 12,
  axisTop: 10,
  axisBottom: 40,
  labelWidth: 120,
  labelHeight: 48,
  lineWidth: 1,
  bandOpacity: 0.22,
  markerRadius: 6,
  markerRingWidth: 2,
} as const;

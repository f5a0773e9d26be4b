export const PLOT = {
  initialWidth: 324,
  height: 132,
  axisLeft: 40,
  axisRight: 6,
  axisTop: 10,
  axisBottom: 28,
  gridLineWidth: 1,
  lineWidth: 2,
  dashLength: 4,
  pointRadius: 2.5,
  lastPointRadius: 5,
  labelHeight: 16,
} as const;

import { PAPER_GAIN_MM_PER_MV, PAPER_SPEED_MM_PER_S } from '@/ecg/paperScale';

export const STRIP_TEXT = {
  formatPaperLabel: (durationS: number): string => `ECG strip, lead II, ${durationS} seconds`,
  legend: `Lead II · ${PAPER_SPEED_MM_PER_S} mm/s · ${PAPER_GAIN_MM_PER_MV} mm/mV`,
  formatTimeTick: (timeS: number): string => `${timeS} s`,
  overview: 'Position on the strip',
  formatPositionLabel: (caption: string): string => `Position on the ${caption}`,
  formatVisibleRange: (fromS: number, toS: number): string =>
    `${fromS.toFixed(1)} to ${toS.toFixed(1)} seconds`,
  formatZoomLevel: (zoom: number): string => `${zoom}×`,
  formatZoomLabel: (zoom: number): string => `Zoom ${zoom}×`,
  formatCaliperValue: (reading: string, timeS: number): string =>
    `${reading}, at ${timeS.toFixed(2)} seconds`,
  describe: 'Describe this strip',
  descriptionTitle: 'This strip in words',
} as const;

export const CURSOR_TEXT = {
  label: 'Cursor',
  play: 'Play slowly',
  pause: 'Pause',
  step: 'Step forward',
} as const;

/** Strings only, because the readout is formatted on the UI thread. */
export const CALIPER_TEXT = {
  toggle: 'Calipers',
  march: 'March',
  hint: 'Drag across the strip to measure',
  readout: 'Caliper reading',
  separator: ' · ',
  smallBox: 'small box',
  smallBoxes: 'small boxes',
  beatsPerMinute: 'bpm',
  parts: { leftLeg: 'Left caliper leg', bar: 'Caliper bar', rightLeg: 'Right caliper leg' },
  nudgeLeft: 'Nudge left',
  nudgeRight: 'Nudge right',
} as const;

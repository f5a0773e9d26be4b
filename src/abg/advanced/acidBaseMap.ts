import type { Duration, GasValues, PrimaryDisorder } from '../abgCase';
import { getDistanceOutsideBand, getExpectedBand, isMetabolic } from '../expectedCompensation';
import { calculatePh } from '../gasEquations';
import { DISORDER_NAMES } from '../gasWording';
import { isInRange, NORMAL_RANGES, type ValueRange } from '../normalRanges';

import { getCaseDuration, interpretCase, type AdvancedCase } from './advancedCase';
import { DURATION_NAMES } from './caseReading';

export type MapPoint = Pick<GasValues, 'pH' | 'hco3'>;

/** The gases that one disorder gives with its expected compensation. */
interface MapBand {
  readonly disorder: PrimaryDisorder;
  readonly duration?: Duration;
  /** Of the value that causes the disorder. */
  readonly extent: ValueRange;
  /** The centre of its name. */
  readonly labelPoint: MapPoint;
  readonly isLabelOnOneLine?: boolean;
}

export const MAP_RANGES = {
  pH: { min: 7, max: 7.8 },
  hco3: { min: 0, max: 50 },
} as const satisfies Record<keyof MapPoint, ValueRange>;

export const MAP_TICKS = { pH: [7, 7.2, 7.4, 7.6, 7.8], hco3: [0, 10, 20, 30, 40, 50] } as const;

export const MAP_BANDS: readonly MapBand[] = [
  {
    disorder: 'metabolicAcidosis',
    extent: { min: 5, max: NORMAL_RANGES.hco3.min },
    labelPoint: { pH: 7.18, hco3: 2.3 },
    isLabelOnOneLine: true,
  },
  {
    disorder: 'metabolicAlkalosis',
    extent: { min: NORMAL_RANGES.hco3.max, max: 48 },
    labelPoint: { pH: 7.7, hco3: 35 },
  },
  {
    disorder: 'respiratoryAcidosis',
    duration: 'acute',
    extent: { min: NORMAL_RANGES.paco2.max, max: 100 },
    labelPoint: { pH: 7.11, hco3: 38 },
  },
  {
    disorder: 'respiratoryAcidosis',
    duration: 'chronic',
    extent: { min: NORMAL_RANGES.paco2.max, max: 72 },
    labelPoint: { pH: 7.33, hco3: 44.3 },
  },
  {
    disorder: 'respiratoryAlkalosis',
    duration: 'acute',
    extent: { min: 16, max: NORMAL_RANGES.paco2.min },
    labelPoint: { pH: 7.685, hco3: 12 },
  },
  {
    disorder: 'respiratoryAlkalosis',
    duration: 'chronic',
    extent: { min: 17, max: NORMAL_RANGES.paco2.min },
    labelPoint: { pH: 7.48, hco3: 5.5 },
  },
];

const EDGE_POINT_COUNT = 16;

export function getBandName({ disorder, duration }: MapBand): string {
  const name = DISORDER_NAMES[disorder];
  return duration ? `${DURATION_NAMES[duration]} ${name.toLowerCase()}` : name;
}

/** A polygon: out along the lower limit of compensation, and back along the upper. */
export function createBandOutline({ disorder, duration, extent }: MapBand): MapPoint[] {
  const createEdge = (limit: keyof ValueRange): MapPoint[] =>
    Array.from({ length: EDGE_POINT_COUNT }, (_, index) => {
      const cause = extent.min + ((extent.max - extent.min) * index) / (EDGE_POINT_COUNT - 1);
      const values = { paco2: cause, hco3: cause };
      const band = getExpectedBand(disorder, values, duration);
      values[band.analyte] = band[limit];
      return { pH: calculatePh(values.paco2, values.hco3), hco3: values.hco3 };
    });
  return [...createEdge('min'), ...createEdge('max').reverse()];
}

/** The text equivalent of the plotted case. */
export function describeMapPosition(gas: AdvancedCase): string {
  const { primary, compensationLevel, components } = interpretCase(gas);
  const bands = MAP_BANDS.filter((candidate) => isInBand(gas, candidate));
  // The acute and chronic bands overlap near the normal area.
  const band = bands.find(({ duration }) => duration === getCaseDuration(gas)) ?? bands[0];
  const bandName = band && getBandName(band).toLowerCase();
  if (compensationLevel !== 'normal') {
    return bandName
      ? `This gas lands in the band for ${bandName}, which the history rules out. Two disorders can imitate one.`
      : 'This gas falls between the bands, so no single disorder explains it.';
  }
  const gapNote = components.length > 1 ? ' The map cannot show what the anion gap reveals.' : '';
  if (!primary) return `This gas lies in the normal area.${gapNote}`;
  return bandName
    ? `This gas lies in the band for ${bandName}.${gapNote}`
    : `This gas falls between the acute and chronic bands: an acute change on top of a chronic one.${gapNote}`;
}

function isInBand(gas: GasValues, { disorder, duration, extent }: MapBand): boolean {
  return (
    isInRange(isMetabolic(disorder) ? gas.hco3 : gas.paco2, extent) &&
    getDistanceOutsideBand(gas, getExpectedBand(disorder, gas, duration)) <= 0
  );
}

import { getDifferences, getRange } from '@test/strips/statistics';

import type { Measurements } from './measureStrip';

type Fact = (measured: Measurements) => boolean;

export const isClose = (actual, expected, tolerance) => Math.abs(actual - expected) <= tolerance;

export const hasBeats: Fact = ({ beats }) => beats.length > 0;
export const hasNoBeats: Fact = ({ beats }) => beats.length === 0;
export const isRegular: Fact = (measured) => measured.isRegular;
export const isNarrow: Fact = (measured) => hasBeats(measured) && measured.wideCount === 0;
export const isWide: Fact = ({ beats, wideCount }) => wideCount > 0 && wideCount === beats.length;
export const hasArtifact: Fact = ({ strip }) => strip.artifacts.length > 0;
export const hasFlutterWaves: Fact = ({ strip }) => strip.flutterWaves.length > 0;
export const hasNoSpikes: Fact = ({ spikes }) => spikes.count === 0;
export const hasNoEarlyBeats: Fact = ({ earlyBeats }) => earlyBeats.length === 0;

export const hasDeltaWaves: Fact = (measured) =>
  isWide(measured) &&
  measured.strip.beats.every(({ deltaWave, qrs }) => deltaWave?.onsetMs === qrs.onsetMs);

export const areOnlyEarlyBeatsWide: Fact = ({ earlyBeats, wideCount }) =>
  wideCount > 0 &&
  wideCount === earlyBeats.length &&
  earlyBeats.every(({ widthMs }) => widthMs >= 120);

export function listPausesMs({ rrMs, shortestRrMs }: Measurements) {
  return rrMs.filter((intervalMs) => intervalMs > 1.35 * shortestRrMs);
}

export const variesSmoothly: Fact = ({ rrMs }) =>
  getRange(rrMs) > 120 &&
  getDifferences(rrMs).every((changeMs, index) => Math.abs(changeMs) <= 0.25 * rrMs[index]);

export const hasNoVisiblePWaves: Fact = ({ strip, innerBeats }) =>
  strip.flutterWaves.length === 0 &&
  strip.pWaves.every(({ polarity }) => polarity === 'inverted') &&
  innerBeats.every(({ leadingP, hasVisibleTrailingP }) => !leadingP && !hasVisibleTrailingP);

export const hasPBeforeEveryQrs: Fact = (measured) =>
  hasBeats(measured) &&
  !measured.isDissociated &&
  measured.beats.slice(1).every(({ leadingP }) => leadingP);

export const hasOneUprightPPerQrs: Fact = (measured) =>
  hasPBeforeEveryQrs(measured) &&
  measured.uprightCount > 0 &&
  measured.pShapeCount === 1 &&
  measured.blockedCount === 0;

export const hasUprightPBeforeRegularBeats: Fact = ({ regularBeats, isDissociated }) =>
  regularBeats.length > 1 &&
  !isDissociated &&
  regularBeats.slice(1).every(({ leadingP }) => leadingP?.polarity === 'upright');

export const hasDroppedBeats: Fact = (measured) =>
  hasPBeforeEveryQrs(measured) && measured.blockedCount > 0;

export const hasTwoPWavesPerQrs: Fact = (measured) =>
  hasDroppedBeats(measured) &&
  measured.isRegular &&
  isClose(measured.atrialRateBpm, 2 * measured.rateBpm, 2);

export function hasConstantPr(minMs: number, maxMs: number): Fact {
  return ({ prsMs }) =>
    prsMs.length > 0 &&
    getRange(prsMs) <= 20 &&
    prsMs.every((prMs) => prMs >= minMs && prMs <= maxMs);
}

/** Every beat is paced in exactly the given chambers, and every spike captures. */
export function isPacedIn({ atrium, ventricle }): Fact {
  return ({ innerBeats, spikes }) =>
    spikes.count > 0 &&
    spikes.inBeatCount + spikes.loneCount === 0 &&
    innerBeats.every(({ hasPacedP, isPaced }) => hasPacedP === atrium && isPaced === ventricle);
}

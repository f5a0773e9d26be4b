import { LARGE_BOX_MS } from '@/ecg/paperScale';
import type { Beat, PWave, Strip } from '@/ecg/strip';
import type { StripMark } from '@/ecg/stripMark';
import { getMidpointMs, isWithinWave } from '@/ecg/waveSpan';

import {
  countFlutterWaves,
  findPWaveOfCutOffQrs,
  hasMultiformPWaves,
  hasVisiblePWaves,
  listAtrialFoci,
  listFlutterRatios,
} from './atrialActivity';
import { groupPrematureBeats } from './earlyBeats';
import {
  findMinimum,
  findRrInterval,
  getLengthMs,
  getRrIntervals,
  isDuringComplex,
  isInArtifact,
} from './measurements';
import { classifyPWaves } from './readPWaves';

export function markArtifacts({ artifacts }: Strip): StripMark[] {
  return artifacts.map(({ onsetMs, endMs }) => ({
    kind: 'band',
    fromMs: onsetMs,
    toMs: endMs,
    text: 'interference',
  }));
}

/** Tints the interval before a QRS in which a sinus P wave would lie. A T wave may fill it. */
function markMissingPWave({ beats }: Strip, { qrs }: Beat): StripMark {
  const span = { onsetMs: Math.max(0, qrs.onsetMs - LARGE_BOX_MS), endMs: qrs.onsetMs };
  const hasTWave = beats.some(({ tWave }) => isWithinWave(getMidpointMs(span), tWave));
  const text = hasTWave ? 'T wave, no P' : 'no P wave';
  return { kind: 'band', fromMs: span.onsetMs, toMs: span.endMs, text };
}

function getPWaveNote(strip: Strip, pWave: PWave): string | null {
  switch (pWave.conduction) {
    case 'blocked':
      return 'no QRS';
    case 'retrograde':
      return 'inverted P';
    case 'conducted':
      return pWave.isPremature ? 'early P' : null;
    case 'dissociated':
      return isDuringComplex(getMidpointMs(pWave), strip.beats) ? 'buried' : null;
  }
}

/**
 * Captions each P wave that can be seen, numbering their shapes where those change, and circles
 * the abnormal ones among `circledPWaves`.
 */
export function markEachPWave(strip: Strip, circledPWaves = strip.pWaves): StripMark[] {
  const foci = hasMultiformPWaves(strip) ? listAtrialFoci(strip) : null;
  return strip.pWaves
    .filter((pWave) => !isInArtifact(strip, pWave))
    .flatMap((pWave): StripMark[] => {
      const atMs = getMidpointMs(pWave);
      const text = foci ? `P${foci.indexOf(pWave.focus) + 1}` : 'P';
      const note = circledPWaves.includes(pWave) ? getPWaveNote(strip, pWave) : null;
      const caption: StripMark = { kind: 'caption', atMs, text };
      return note === null ? [caption] : [caption, { kind: 'circle', atMs, text: note }];
    });
}

/** Without this, a P wave at the right edge looks blocked. */
function markCutOffQrs(strip: Strip): StripMark[] {
  const pWave = findPWaveOfCutOffQrs(strip);
  if (!pWave) return [];
  return [
    {
      kind: 'band',
      fromMs: getMidpointMs(pWave),
      toMs: strip.durationS * 1000,
      text: 'QRS cut off',
    },
  ];
}

function markFlutterWaves(strip: Strip, focusBeat: Beat): StripMark[] {
  const isFixed = listFlutterRatios(strip).length === 1;
  const intervals = isFixed ? [findRrInterval(strip, focusBeat)] : getRrIntervals(strip);
  return [
    ...strip.flutterWaves.map((wave): StripMark => ({
      kind: 'caption',
      atMs: getMidpointMs(wave),
      text: 'F',
    })),
    ...intervals.map((interval): StripMark => {
      const count = countFlutterWaves(strip, getLengthMs(interval));
      return {
        kind: 'bracket',
        ...interval,
        text: isFixed ? `${count} F waves per QRS` : `${count}:1`,
      };
    }),
  ];
}

export function markPWaves(strip: Strip, focusBeat: Beat): StripMark[] {
  if (strip.flutterWaves.length > 0) return markFlutterWaves(strip, focusBeat);
  if (!hasVisiblePWaves(strip)) return [markMissingPWave(strip, focusBeat)];
  const finding = classifyPWaves(strip);
  if (finding === 'inverted') {
    const nearestPWave = findMinimum(strip.pWaves, ({ onsetMs }) =>
      Math.abs(onsetMs - focusBeat.peakMs),
    );
    return markEachPWave(strip, [nearestPWave]);
  }
  const beatsWithoutPWave =
    finding === 'sinusBeatsOnly'
      ? groupPrematureBeats(strip).flatMap((beats) => beats.slice(0, 1))
      : [];
  return [
    ...markEachPWave(strip),
    ...beatsWithoutPWave.map((beat) => markMissingPWave(strip, beat)),
    ...markArtifacts(strip),
    ...markCutOffQrs(strip),
  ];
}

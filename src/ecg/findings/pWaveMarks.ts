import { LARGE_BOX_MS } from '@/ecg/paperScale';
import type { Beat, PWave, Strip } from '@/ecg/strip';
import type { StripMark } from '@/ecg/stripMark';

import {
  countFlutterWavesPerBeat,
  findRrInterval,
  getPrematureBeats,
  hasVisiblePWaves,
} from './measurements';
import { getMidpointMs, isWithinWave } from '@/ecg/waveSpan';

/** Tints the interval before a QRS in which a sinus P wave would lie. A T wave may fill it. */
function markMissingPWave({ beats }: Strip, { qrs }: Beat): StripMark {
  const span = { onsetMs: qrs.onsetMs - LARGE_BOX_MS, endMs: qrs.onsetMs };
  const hasTWave = beats.some(({ tWave }) => isWithinWave(getMidpointMs(span), tWave));
  const text = hasTWave ? 'T wave, no P' : 'no P wave';
  return { kind: 'band', fromMs: span.onsetMs, toMs: span.endMs, text };
}

function getPWaveNote(strip: Strip, pWave: PWave): string | null {
  if (pWave.conduction === 'blocked') return 'no QRS';
  if (pWave.conduction === 'conducted') return null;
  if (pWave.polarity === 'inverted') return 'inverted';
  const isBuried = strip.beats.some(({ qrs, tWave }) =>
    isWithinWave(getMidpointMs(pWave), { onsetMs: qrs.onsetMs, endMs: tWave.endMs }),
  );
  return isBuried ? 'buried' : null;
}

function markPWave(strip: Strip, pWave: PWave): StripMark[] {
  const atMs = getMidpointMs(pWave);
  const caption: StripMark = { kind: 'caption', atMs, text: 'P' };
  const note = getPWaveNote(strip, pWave);
  return note === null ? [caption] : [caption, { kind: 'circle', atMs, text: note }];
}

function markFlutterWaves(strip: Strip, focusBeat: Beat): StripMark[] {
  const text = `${countFlutterWavesPerBeat(strip)} F waves per QRS`;
  return [
    ...strip.flutterWaves.map((wave): StripMark => ({
      kind: 'caption',
      atMs: getMidpointMs(wave),
      text: 'F',
    })),
    { kind: 'bracket', ...findRrInterval(strip, focusBeat), text },
  ];
}

export function markPWaves(strip: Strip, focusBeat: Beat): StripMark[] {
  const { pWaves, flutterWaves } = strip;
  if (flutterWaves.length > 0) return markFlutterWaves(strip, focusBeat);
  if (!hasVisiblePWaves(strip)) return [markMissingPWave(strip, focusBeat)];
  return [
    ...pWaves.flatMap((pWave) => markPWave(strip, pWave)),
    ...getPrematureBeats(strip).map((beat) => markMissingPWave(strip, beat)),
  ];
}

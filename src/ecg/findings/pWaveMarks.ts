import { LARGE_BOX_MS } from '@/ecg/paperScale';
import type { Beat, PWave, Strip } from '@/ecg/strip';
import type { StripMark } from '@/ecg/stripMark';

import { getMidpointMs, getPrematureBeats, isBuriedInQrs, isWithinWave } from './measurements';

/** Tints the stretch before a QRS in which a sinus P wave would lie. */
export function markMissingPWave({ qrs }: Beat, text: string): StripMark {
  return { kind: 'band', fromMs: qrs.onsetMs - LARGE_BOX_MS, toMs: qrs.onsetMs, text };
}

function getPWaveNote(strip: Strip, pWave: PWave): string | null {
  if (pWave.conduction === 'blocked') return 'no QRS';
  if (pWave.conduction === 'conducted') return null;
  if (isBuriedInQrs(strip, pWave)) return 'in QRS';
  if (pWave.polarity === 'inverted') return 'inverted';
  return strip.beats.some(({ tWave }) => isWithinWave(getMidpointMs(pWave), tWave)) ? 'on T' : null;
}

function markPWave(strip: Strip, pWave: PWave): StripMark[] {
  const atMs = getMidpointMs(pWave);
  const caption: StripMark = { kind: 'caption', atMs, text: 'P' };
  const note = getPWaveNote(strip, pWave);
  return note === null ? [caption] : [caption, { kind: 'circle', atMs, text: note }];
}

export function markPWaves(strip: Strip, focusBeat: Beat): StripMark[] {
  const { pWaves, flutterWaves } = strip;
  if (flutterWaves.length > 0) {
    return flutterWaves.map((wave) => ({ kind: 'caption', atMs: getMidpointMs(wave), text: 'F' }));
  }
  if (pWaves.length === 0) return [markMissingPWave(focusBeat, 'no P wave')];
  // A pseudo-S is on every beat of a fast strip, where one circle is clearer than twenty.
  const pseudoS = pWaves.find(
    (pWave) => pWave.polarity === 'inverted' && isWithinWave(getMidpointMs(pWave), focusBeat.qrs),
  );
  if (pseudoS) return [{ kind: 'circle', atMs: getMidpointMs(pseudoS), text: 'buried P' }];
  return [
    ...pWaves.flatMap((pWave) => markPWave(strip, pWave)),
    ...getPrematureBeats(strip).map((beat) => markMissingPWave(beat, 'no P wave')),
  ];
}

import type { Signal } from '../signal/signal';
import { classifyPr } from '../textbookLimits';
import type { MeasuredBeat } from '../ventricles/measureBeats';
import { findPWaves, type PWave } from './findPWaves';
import { findConstantPrMs, listCycles, readConduction, type AtrialReading } from './readConduction';

function getTotalHeightMv(waves: readonly PWave[]): number {
  return waves.reduce((total, wave) => total + wave.heightMv, 0);
}

export function readAtria(trace: Signal, beats: readonly MeasuredBeat[]): AtrialReading {
  const uprightWaves = findPWaves(trace, beats);
  const conduction = readConduction(uprightWaves, beats);

  const invertedTrace = trace.map((value) => -value);
  const invertedWaves = findPWaves(invertedTrace, beats);
  const prMs = findConstantPrMs(listCycles(invertedWaves, beats));
  if (prMs === null) return conduction ?? { pWaves: 'absent', pr: 'none', prMs };

  const inverted: AtrialReading = { pWaves: 'inverted', pr: classifyPr(prMs), prMs };
  // The edges of a retrograde P wave can pass for small upright waves.
  const isRetrograde =
    inverted.pr === 'short' && getTotalHeightMv(invertedWaves) > getTotalHeightMv(uprightWaves);
  return isRetrograde ? inverted : (conduction ?? inverted);
}

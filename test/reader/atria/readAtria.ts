import type { Signal } from '../signal/signal';
import { classifyPr } from '../textbookLimits';
import type { MeasuredBeat } from '../ventricles/measureBeats';
import { findPWaves } from './findPWaves';
import { findConstantPrMs, listCycles, readConduction, type AtrialReading } from './readConduction';

export function readAtria(trace: Signal, beats: readonly MeasuredBeat[]): AtrialReading {
  const conduction = readConduction(findPWaves(trace, beats), beats);
  if (conduction) return conduction;

  const invertedWaves = findPWaves(
    trace.map((value) => -value),
    beats,
  );
  const prMs = findConstantPrMs(listCycles(invertedWaves, beats));
  if (prMs !== null) return { pWaves: 'inverted', pr: classifyPr(prMs), prMs };

  return { pWaves: 'absent', pr: 'none', prMs: null };
}

import type { Strip } from '@/ecg/strip';

import type { Finding, Findings, WordingTable } from './findingKinds';
import { countSmallBoxes, getPrematureQrsMs } from './measurements';
import { getWidthMs } from '@/ecg/waveSpan';

const MIN_WIDE_QRS_MS = 120;

export function classifyQrs({ beats }: Strip): Findings['qrs'] {
  if (beats.length === 0) return 'none';
  const wideCount = beats.filter(({ qrs }) => getWidthMs(qrs) >= MIN_WIDE_QRS_MS).length;
  if (wideCount === 0) return 'narrow';
  return wideCount === beats.length ? 'wide' : 'mixed';
}

function describeWidth({ beats, qrsMs }: Strip, width: string): string {
  return `This strip has ${beats.length} complexes of one shape. Each is ${width}: ${qrsMs} ms, or about ${countSmallBoxes(qrsMs)} small boxes.`;
}

const WORDING: WordingTable<'qrs'> = {
  narrow: (strip) => ({
    summary: `${strip.qrsMs} ms, narrow`,
    evidence: describeWidth(strip, 'narrow'),
  }),
  wide: (strip) => ({ summary: `${strip.qrsMs} ms, wide`, evidence: describeWidth(strip, 'wide') }),
  mixed: (strip) => ({
    summary: `${strip.qrsMs} ms; ${getPrematureQrsMs(strip)} when early`,
    evidence: `Most beats here are narrow, at ${strip.qrsMs} ms. Only an early beat is wide, up to ${getPrematureQrsMs(strip)} ms, and a narrow one always follows it.`,
  }),
  none: ({ fibrillation }) => ({
    summary: 'None',
    evidence: `This strip has no QRS complexes at all, only ${fibrillation ? 'chaotic waves that keep changing shape' : 'a slowly drifting line'}.`,
  }),
};

export function readQrs(strip: Strip): Finding<'qrs'> {
  const value = classifyQrs(strip);
  return { value, ...WORDING[value](strip) };
}

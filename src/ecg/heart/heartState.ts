import type { WaveSpan } from '@/ecg/strip';

import { isActiveAt, type BlockSite, type Chambers, type Pathway, type Site } from './heartEvents';
import type { HeartTimeline } from './heartTimeline';

interface Wavefront {
  /** From 0 at its site to 1 where it has crossed both chambers. */
  readonly spread: number;
  /** 1 until repolarization starts, and 0 when it ends. */
  readonly strength: number;
}

/** The heart at one instant. An absent key is inactive. */
export interface HeartState {
  readonly timeMs: number;
  readonly phaseIndex: number;
  readonly wavefronts: Record<Chambers, Partial<Record<Site, Wavefront>>>;
  /** The progress of each, from 0 to 1. */
  readonly firings: Partial<Record<Site, number>>;
  readonly impulses: Partial<Record<Pathway, number>>;
  readonly blockSites: readonly BlockSite[];
  readonly areAtriaUnknown: boolean;
}

function getProgress(fromMs: number, toMs: number, timeMs: number): number {
  'worklet';
  return Math.min(Math.max((timeMs - fromMs) / (toMs - fromMs), 0), 1);
}

export function getHeartState(timeline: HeartTimeline, timeMs: number): HeartState {
  'worklet';
  const isActive = (span: WaveSpan): boolean => isActiveAt(span, timeMs);
  const wavefronts: HeartState['wavefronts'] = { atria: {}, ventricles: {} };
  const firings: HeartState['firings'] = {};
  const impulses: HeartState['impulses'] = {};
  for (const activation of timeline.activations.filter(isActive)) {
    wavefronts[activation.chambers][activation.site] = {
      spread: getProgress(activation.onsetMs, activation.spreadEndMs, timeMs),
      strength: 1 - getProgress(activation.recoveryOnsetMs, activation.endMs, timeMs),
    };
  }
  for (const { site, onsetMs, endMs } of timeline.firings.filter(isActive)) {
    firings[site] = getProgress(onsetMs, endMs, timeMs);
  }
  for (const { pathway, onsetMs, endMs } of timeline.impulses.filter(isActive)) {
    impulses[pathway] = getProgress(onsetMs, endMs, timeMs);
  }
  const startedCount = timeline.phases.filter(({ onsetMs }) => onsetMs <= timeMs).length;
  return {
    timeMs,
    phaseIndex: Math.max(startedCount - 1, 0),
    wavefronts,
    firings,
    impulses,
    blockSites: timeline.blocks.filter(isActive).map(({ site }) => site),
    areAtriaUnknown: timeMs >= timeline.atriaUnknownFromMs,
  };
}

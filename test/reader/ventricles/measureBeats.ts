import { findBestIndex } from '../signal/search';
import { SAMPLE_MS, averageWindows, getSample, toSampleCount, type Signal } from '../signal/signal';
import { getDifferences, getMean } from '../signal/statistics';
import { FAST_RATE_BPM, WIDE_QRS_MS } from '../textbookLimits';
import { groupComplexes } from './groupComplexes';
import type { QrsBounds } from './limbs';
import { measureMergedQrs } from './measureMergedQrs';
import { measureQrs } from './measureQrs';

const BEAT_RADIUS_MS = 600;
const NORMAL_QRS_MS = 90;
const MAX_CORRECTED_Q_TO_T_APEX_MS = 420;
const CORRECTED_T_FALL_MS = 130;

export interface MeasuredBeat {
  readonly tipIndex: number;
  readonly onsetIndex: number;
  readonly endIndex: number;
  /** From this index on, a peak is no longer the T wave's. */
  readonly tEndIndex: number;
  readonly qrsMs: number;
  /** Whether its shape differs from that of the underlying rhythm. */
  readonly isEctopic: boolean;
}

export function getRateBpm(tips: readonly number[]): number {
  return 60_000 / (getMean(getDifferences(tips)) * SAMPLE_MS);
}

function getWidthMs({ onsetOffset, endOffset }: QrsBounds): number {
  return (endOffset - onsetOffset) * SAMPLE_MS;
}

function findTEndOffset(beat: Signal, qrs: QrsBounds, cycleMs: number): number {
  const tip = (beat.length - 1) / 2;
  const bazettFactor = Math.sqrt(cycleMs / 1000);
  const latestApexMs =
    MAX_CORRECTED_Q_TO_T_APEX_MS * bazettFactor + Math.max(0, getWidthMs(qrs) - NORMAL_QRS_MS);
  const baselineMv = getSample(beat, tip + qrs.onsetOffset);
  const apexOffset = findBestIndex(
    qrs.onsetOffset + toSampleCount(latestApexMs / 2),
    qrs.onsetOffset + toSampleCount(latestApexMs),
    (offset) => Math.abs(getSample(beat, tip + offset) - baselineMv),
  );
  return apexOffset + toSampleCount(CORRECTED_T_FALL_MS * bazettFactor);
}

/** Underlying beats are measured on their average, and each ectopic beat alone. */
export function measureBeats(trace: Signal, tips: readonly number[]): MeasuredBeat[] {
  const { underlyingTips, otherTips } = groupComplexes(trace, tips);
  const cycleMs = Math.min(
    60_000 / getRateBpm(tips),
    Math.min(...getDifferences(underlyingTips)) * SAMPLE_MS,
  );

  const measureGroup = (groupTips: readonly number[], isEctopic: boolean): MeasuredBeat[] => {
    const beat = averageWindows(trace, groupTips, BEAT_RADIUS_MS);
    const isolatedQrs = measureQrs(beat);
    const isMerged = getRateBpm(tips) > FAST_RATE_BPM && getWidthMs(isolatedQrs) >= WIDE_QRS_MS;
    const qrs = isMerged ? measureMergedQrs(beat) : isolatedQrs;
    const tEndOffset = findTEndOffset(beat, qrs, cycleMs);
    return groupTips.map((tipIndex) => ({
      tipIndex,
      onsetIndex: tipIndex + qrs.onsetOffset,
      endIndex: tipIndex + qrs.endOffset,
      tEndIndex: tipIndex + tEndOffset,
      qrsMs: getWidthMs(qrs),
      isEctopic,
    }));
  };

  return [
    ...measureGroup(underlyingTips, false),
    ...otherTips.flatMap((tip) => measureGroup([tip], true)),
  ].sort((left, right) => left.tipIndex - right.tipIndex);
}

import { isDuringComplex } from '@/ecg/findings/measurements';
import { MAX_NORMAL_PR_MS } from '@/ecg/normalLimits';
import { isUnconducted, type Beat, type PWave } from '@/ecg/strip';
import { getMidpointMs } from '@/ecg/waveSpan';

import {
  createBlock,
  createImpulse,
  createPhase,
  type BlockSite,
  type HeartEvent,
} from './heartEvents';
import type { PhaseId } from './phaseWording';

// A surface strip does not show the parts of a PR, so these are normal intracardiac intervals.
/** From P onset to the AV node. */
export const PA_INTERVAL_MS = 45;
/** Through the AV node, for an impulse that has no PR. */
const AH_INTERVAL_MS = 80;
/** From the bundle of His to QRS onset. */
export const HV_INTERVAL_MS = 35;
/** The last part of the HV interval. */
export const BUNDLE_BRANCH_MS = 22;
const ACCESSORY_PATHWAY_MS = 25;

/** From the end of a blocked P wave, how long its impulse and the block stay in view. */
const BLOCKED_IMPULSE_MS = 140;
const BLOCK_MS = 240;

const BLOCK_SITES = {
  nodalBlock: 'avNode',
  infranodalBlock: 'belowNode',
  twoToOneBlock: 'eitherLevel',
  highCompleteBlock: 'avNode',
  lowCompleteBlock: 'belowNode',
  standstill: 'eitherLevel',
} as const satisfies Partial<Record<PhaseId, BlockSite>>;

type AvBlock = keyof typeof BLOCK_SITES;

/** Takes an impulse that enters the AV node at entryMs as far as the bundle branches. */
export function listNodalImpulses(entryMs: number, { qrs, deltaWave }: Beat): HeartEvent[] {
  const arrivalMs = deltaWave?.endMs ?? qrs.onsetMs;
  return [
    createImpulse('avNode', entryMs, arrivalMs - HV_INTERVAL_MS),
    createImpulse('his', arrivalMs - HV_INTERVAL_MS, arrivalMs - BUNDLE_BRANCH_MS),
  ];
}

function isConducted(pWave: PWave | undefined): boolean {
  return pWave?.conduction === 'conducted';
}

function classifyAvBlock(beats: readonly Beat[], pWaves: readonly PWave[]): AvBlock | null {
  if (!pWaves.some(isUnconducted)) return null;
  const [firstBeat] = beats;
  if (!firstBeat) return 'standstill';
  if (!pWaves.some(isConducted)) {
    return firstBeat.origin === 'junctional' ? 'highCompleteBlock' : 'lowCompleteBlock';
  }
  if (beats.some(({ prMs }) => prMs !== firstBeat.prMs)) return 'nodalBlock';
  const hasConductedPair = pWaves.some(
    (pWave, index) => isConducted(pWave) && isConducted(pWaves[index + 1]),
  );
  return hasConductedPair ? 'infranodalBlock' : 'twoToOneBlock';
}

function listBlockedImpulses({ onsetMs, endMs }: PWave, site: BlockSite): HeartEvent[] {
  const entryMs = onsetMs + PA_INTERVAL_MS;
  const exitMs = entryMs + AH_INTERVAL_MS;
  const extinctionMs = endMs + BLOCKED_IMPULSE_MS;
  if (site === 'avNode') return [createImpulse('avNode', entryMs, extinctionMs)];
  const nodalImpulse = createImpulse('avNode', entryMs, exitMs);
  if (site !== 'belowNode') return [nodalImpulse];
  const bifurcationMs = exitMs + HV_INTERVAL_MS - BUNDLE_BRANCH_MS;
  return [
    nodalImpulse,
    createImpulse('his', exitMs, bifurcationMs),
    createImpulse('bifurcation', bifurcationMs, extinctionMs),
  ];
}

function listBlockEvents(
  block: AvBlock,
  beats: readonly Beat[],
  pWaves: readonly PWave[],
): HeartEvent[] {
  const site = BLOCK_SITES[block];
  const blockedPWaves = pWaves.filter(isUnconducted);
  const blocks = pWaves.some(isConducted)
    ? blockedPWaves.map(({ endMs }) => createBlock(site, endMs, endMs + BLOCK_MS))
    : [createBlock(site)];
  return [
    ...blocks,
    ...blockedPWaves.flatMap((pWave) => listBlockedImpulses(pWave, site)),
    ...blockedPWaves.map(({ endMs }) => createPhase(block, endMs, endMs + BLOCK_MS)),
    ...blockedPWaves
      .filter((pWave) => isDuringComplex(getMidpointMs(pWave), beats))
      .map(({ onsetMs, endMs }) => createPhase('dissociatedOverlap', onsetMs, endMs)),
  ];
}

/** previousPrMs is set only in a Wenckebach sequence. */
function getDelayPhaseId(prMs: number, previousPrMs?: number | null): PhaseId {
  if (previousPrMs) return prMs > previousPrMs ? 'lengtheningDelay' : 'recoveredDelay';
  return prMs > MAX_NORMAL_PR_MS ? 'longDelay' : 'avDelay';
}

function listPrEvents(beat: Beat, previousPrMs?: number | null): HeartEvent[] {
  const { origin, prMs, qrs, deltaWave } = beat;
  if (prMs === null || origin === 'junctional') return [];
  const entryMs = qrs.onsetMs - prMs + PA_INTERVAL_MS;
  if (origin === 'paced') return [createPhase('pacedDelay', entryMs, qrs.onsetMs)];
  const impulses = listNodalImpulses(entryMs, beat);
  if (!deltaWave) {
    return [...impulses, createPhase(getDelayPhaseId(prMs, previousPrMs), entryMs, qrs.onsetMs)];
  }
  return [
    ...impulses,
    createImpulse('accessory', qrs.onsetMs - ACCESSORY_PATHWAY_MS, qrs.onsetMs),
    createPhase('deltaWave', entryMs, deltaWave.endMs),
  ];
}

/** What becomes of each P wave's impulse between the atria and the bundle branches. */
export function listAvEvents(beats: readonly Beat[], pWaves: readonly PWave[]): HeartEvent[] {
  const block = classifyAvBlock(beats, pWaves);
  const prEvents = beats.flatMap((beat, index) =>
    listPrEvents(beat, block === 'nodalBlock' ? beats[index - 1]?.prMs : null),
  );
  return block ? [...prEvents, ...listBlockEvents(block, beats, pWaves)] : prEvents;
}

import type { AtrialFocus, WaveSpan } from '@/ecg/strip';

import type { PhaseId } from './phaseWording';

export type Chambers = 'atria' | 'ventricles';

/** Conducted beats start at the septum. The four quadrants stand for ectopic foci. */
export type VentricularSite =
  | 'septum'
  | 'highRight'
  | 'highLeft'
  | 'lowRight'
  | 'lowLeft'
  | 'accessoryInsertion'
  | 'ventricularLead';

export type Site = AtrialFocus | 'junctionalFocus' | VentricularSite;

/** An impulse stays still in `avNode` and `bifurcation`, and travels along the others. */
export type Pathway =
  | 'internodal'
  | 'interatrial'
  | 'avNode'
  | 'his'
  | 'lowerHis'
  | 'bifurcation'
  | 'bundleBranches'
  | 'purkinje'
  | 'retrograde'
  | 'accessory'
  | 'slowPathway'
  | 'fastPathway'
  | 'counterclockwiseFlutter'
  | 'clockwiseFlutter';

/** The last two are regions, for a block that the strip cannot locate. */
export type BlockSite = 'avNode' | 'belowNode' | 'eitherLevel' | 'eitherBranch';

/** Depolarization spreads from `site` until spreadEndMs, and fades from recoveryOnsetMs. */
export interface Activation extends WaveSpan {
  readonly kind: 'activation';
  readonly chambers: Chambers;
  readonly site: Site;
  readonly spreadEndMs: number;
  readonly recoveryOnsetMs: number;
}

/** A pacemaker, natural or implanted, starts an impulse. */
export interface Firing extends WaveSpan {
  readonly kind: 'firing';
  readonly site: Site;
}

export interface Impulse extends WaveSpan {
  readonly kind: 'impulse';
  readonly pathway: Pathway;
}

export interface Block extends WaveSpan {
  readonly kind: 'block';
  readonly site: BlockSite;
}

/** The span over which one sentence holds. */
export interface Phase extends WaveSpan {
  readonly kind: 'phase';
  readonly id: PhaseId;
}

export type HeartEvent = Activation | Firing | Impulse | Block | Phase;

/** One atrial depolarization, whether or not the trace shows it. */
export interface AtrialWave extends WaveSpan {
  readonly focus: AtrialFocus;
}

export function createFiring(site: Site, onsetMs: number, endMs: number): Firing {
  return { kind: 'firing', site, onsetMs, endMs };
}

export function createImpulse(pathway: Pathway, onsetMs: number, endMs: number): Impulse {
  return { kind: 'impulse', pathway, onsetMs, endMs };
}

export function createBlock(site: BlockSite, onsetMs = -Infinity, endMs = Infinity): Block {
  return { kind: 'block', site, onsetMs, endMs };
}

export function createPhase(id: PhaseId, onsetMs = -Infinity, endMs = Infinity): Phase {
  return { kind: 'phase', id, onsetMs, endMs };
}

export function isActiveAt({ onsetMs, endMs }: WaveSpan, timeMs: number): boolean {
  'worklet';
  return timeMs >= onsetMs && timeMs < endMs;
}

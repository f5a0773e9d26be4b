import type { ComplexShape } from '@/ecg/waves/complexCurves';

// Voltages are fractions of the main deflection. The T wave opposes the end of the QRS.

// prettier-ignore
export const BUNDLE_BRANCH_TEMPLATES: readonly ComplexShape[] = [
  { // Right bundle: a brisk R, then a broad, slurred S.
    initial: [[0, 0], [0.25, -0.08], [0.65, 0.5], [1, 1]],
    terminal: [[0.33, -0.3], [0.55, -0.42], [0.85, -0.22]],
    repolarization: [[0, 0], [0.25, 0.05], [0.5, 0.19], [0.67, 0.32], [0.86, 0.12], [1, 0]],
  },
  { // Left bundle: a broad, notched R.
    initial: [[0, 0], [0.25, 0.16], [1, 1]],
    terminal: [[0.25, 0.7], [0.48, 0.76], [0.85, 0.16]],
    repolarization: [[0, -0.07], [0.3, -0.11], [0.66, -0.27], [0.87, -0.1], [1, 0]],
  },
];

// prettier-ignore
export const ECTOPIC_TEMPLATES: readonly ComplexShape[] = [
  { // Slurred first limb.
    initial: [[0, 0], [0.2, 0.13], [0.55, 0.42], [1, 1]],
    terminal: [[0.45, 0.45], [0.85, 0.02]],
    repolarization: [[0, -0.12], [0.25, -0.22], [0.58, -0.43], [0.83, -0.16], [1, -0.02], [1.2, 0]],
  },
  { // Notch on the second limb.
    initial: [[0, 0], [0.25, 0.17], [1, 1]],
    terminal: [[0.3, 0.55], [0.48, 0.6], [0.85, 0.06]],
    repolarization: [[0, -0.1], [0.25, -0.18], [0.6, -0.4], [0.84, -0.15], [1, -0.02], [1.2, 0]],
  },
  { // Notch on the first limb.
    initial: [[0, 0], [0.18, 0.15], [0.48, 0.58], [0.64, 0.55], [1, 1]],
    terminal: [[0.4, 0.55], [0.85, 0]],
    repolarization: [[0, -0.15], [0.22, -0.25], [0.55, -0.46], [0.82, -0.17], [1, -0.02], [1.2, 0]],
  },
  { // A small opposite wave first: qR or rS.
    initial: [[0, 0], [0.3, -0.17], [1, 1]],
    terminal: [[0.35, 0.62], [0.85, 0.04]],
    repolarization: [[0, -0.12], [0.25, -0.24], [0.6, -0.5], [0.84, -0.19], [1, -0.02], [1.2, 0]],
  },
];

/** These stop short of the baseline, because each runs straight into the next complex. */
// prettier-ignore
export const SUSTAINED_TEMPLATES: readonly ComplexShape[] = [
  { // Rounded, close to a sine wave.
    initial: [[0, -0.2], [0.2, 0.05], [0.6, 0.64], [1, 1]],
    terminal: [[0.4, 0.58], [0.82, -0.16]],
    repolarization: [[0, -0.4], [0.35, -0.58], [0.75, -0.32]],
  },
  { // Notched second limb.
    initial: [[0, -0.05], [0.25, 0.2], [1, 1]],
    terminal: [[0.3, 0.62], [0.48, 0.64], [0.85, 0]],
    repolarization: [[0, -0.2], [0.45, -0.52], [0.82, -0.15]],
  },
  { // Slurred first limb and a sharp peak.
    initial: [[0, -0.08], [0.22, 0.15], [0.6, 0.48], [1, 1]],
    terminal: [[0.45, 0.42], [0.85, -0.1]],
    repolarization: [[0, -0.26], [0.42, -0.52], [0.8, -0.2]],
  },
  { // Broad peak, with a shoulder before the T wave.
    initial: [[0, -0.04], [0.2, 0.2], [0.55, 0.66], [1, 1]],
    terminal: [[0.4, 0.6], [0.84, -0.04]],
    repolarization: [[0, -0.24], [0.2, -0.32], [0.52, -0.52], [0.84, -0.14]],
  },
];

/** Close to a sine wave, with one sharper tip that shows which way the complex points. */
// prettier-ignore
export const POLYMORPHIC_TEMPLATES: readonly ComplexShape[] = [
  {
    initial: [[0, -0.3], [0.5, 0.36], [1, 1]],
    terminal: [[0.45, 0.4]],
    repolarization: [[0, -0.34], [0.45, -0.72]],
  },
  { // A slower first limb.
    initial: [[0, -0.16], [0.55, 0.42], [1, 1]],
    terminal: [[0.45, 0.3]],
    repolarization: [[0, -0.46], [0.36, -0.7]],
  },
];

/** Pacing from the apex of the right ventricle, which points away from lead II. */
// prettier-ignore
export const PACED_TEMPLATES: readonly ComplexShape[] = [
  { // A smooth QS.
    initial: [[0, 0], [0.25, 0.16], [0.62, 0.68], [1, 1]],
    terminal: [[0.4, 0.62], [0.82, 0.06]],
    repolarization: [[0, -0.1], [0.28, -0.2], [0.62, -0.48], [0.85, -0.18], [1, -0.02], [1.2, 0]],
  },
  { // A shoulder on the way back.
    initial: [[0, 0], [0.25, 0.2], [1, 1]],
    terminal: [[0.3, 0.66], [0.5, 0.56], [0.85, 0.06]],
    repolarization: [[0, -0.08], [0.3, -0.17], [0.64, -0.4], [0.86, -0.15], [1, -0.02], [1.2, 0]],
  },
];

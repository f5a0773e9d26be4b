import type { RhythmDef } from './rhythmDef';

type Source = RhythmDef['source'];

export const ECTOPIC_ATRIAL_SOURCE: Source = {
  title: 'Merck Manual: Ectopic supraventricular arrhythmias',
  url: 'https://www.merckmanuals.com/professional/cardiovascular-disorders/specific-cardiac-arrhythmias/ectopic-supraventricular-arrhythmias',
};

export const JUNCTIONAL_SOURCE: Source = {
  title: 'Life in the Fast Lane: Accelerated junctional rhythm',
  url: 'https://litfl.com/accelerated-junctional-rhythm-ajr/',
};

export const VT_SOURCE: Source = {
  title: 'Life in the Fast Lane: Ventricular tachycardia',
  url: 'https://lifeinthefastlane.com/ecg-library/ventricular-tachycardia/',
};

export const PACING_FAULT_SOURCE: Source = {
  title: 'ECG Stampede: Pacemaker malfunction',
  url: 'https://ecgstampede.com/glossary/pacemaker-malfunction',
};

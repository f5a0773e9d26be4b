import type { RhythmDef } from '@/ecg/rhythmDef';

type Source = RhythmDef['source'];

export const ATRIAL_ECTOPY_SOURCE: Source = {
  title: 'Merck Manual: Ectopic supraventricular arrhythmias',
  url: 'https://www.merckmanuals.com/professional/cardiovascular-disorders/specific-cardiac-arrhythmias/ectopic-supraventricular-arrhythmias',
};

export const AV_BLOCK_SOURCE: Source = {
  title: 'Merck (MSD) Manual: Atrioventricular block',
  url: 'https://www.msdmanuals.com/professional/cardiovascular-disorders/specific-cardiac-arrhythmias/atrioventricular-block',
};

export const JUNCTIONAL_SOURCE: Source = {
  title: 'Life in the Fast Lane: Accelerated junctional rhythm',
  url: 'https://litfl.com/accelerated-junctional-rhythm-ajr/',
};

export const VT_SOURCE: Source = {
  title: 'Life in the Fast Lane: Ventricular tachycardia',
  url: 'https://lifeinthefastlane.com/ecg-library/ventricular-tachycardia/',
};

export const PACING_SOURCE: Source = {
  title: 'Life in the Fast Lane: Pacemaker rhythms',
  url: 'https://litfl.com/pacemaker-rhythms-normal-patterns',
};

export const PACING_FAULT_SOURCE: Source = {
  title: 'ECG Stampede: Pacemaker malfunction',
  url: 'https://ecgstampede.com/glossary/pacemaker-malfunction',
};

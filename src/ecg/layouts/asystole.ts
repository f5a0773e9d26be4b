import type { LayoutsByLevel, RhythmLayout } from '@/ecg/timing/layout';

function layOutTextbook(): RhythmLayout {
  return { complexes: [], pWaves: [] };
}

export const asystoleLayouts: LayoutsByLevel = { textbook: layOutTextbook, ward: layOutTextbook };

import { getRhythm } from '@/ecg/rhythmCatalog';

import { measureFigure, REAL_FIGURES } from './realFigures';

const SEED_COUNT = 1000;

function formatValue(value: number): string {
  if (Math.abs(value) >= 10) return value.toFixed(0);
  return value.toFixed(Math.abs(value) >= 2 ? 1 : 2);
}

console.log('| Rhythm | Figure | Real | Generated |\n| --- | --- | --- | --- |');
for (const figure of REAL_FIGURES) {
  const cells = [figure.real, measureFigure(figure, SEED_COUNT)].map((percentiles) => {
    const [fifth, median, ninetyFifth] = percentiles.map(formatValue);
    return `${median} (${fifth} to ${ninetyFifth})`;
  });
  console.log(`| ${[getRhythm(figure.rhythmId).name, figure.name, ...cells].join(' | ')} |`);
}

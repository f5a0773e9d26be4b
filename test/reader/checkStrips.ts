// Usage: npm run check:strips -- [--first-seed 0] [--seeds 2000] [--list]
import { parseArgs } from 'node:util';

import { RHYTHM_IDS } from '@/ecg/rhythmIds';

import { MIN_AGREEMENT, checkRhythm, getAgreement, type StripResult } from './checkRhythm';
import { CHECKS } from './compareReading';

function printRow(label: string, cells: readonly string[]): void {
  console.log(label.padEnd(24) + cells.map((cell) => cell.padStart(9)).join(''));
}

function printAgreement(label: string, results: readonly StripResult[]): void {
  const percentages = CHECKS.map((check) => `${(100 * getAgreement(results, check)).toFixed(2)}%`);
  printRow(label, [String(results.length), ...percentages]);
}

function printDisagreements(results: readonly StripResult[]): void {
  for (const { seed, durationS, readAs, failedChecks } of results) {
    if (failedChecks.length === 0) continue;
    console.log(`  seed ${seed}, ${durationS} s: ${failedChecks.join(', ')}; read as ${readAs}`);
  }
}

const { values: options } = parseArgs({
  options: {
    'first-seed': { type: 'string', default: '0' },
    seeds: { type: 'string', default: '2000' },
    list: { type: 'boolean', default: false },
  },
});

printRow('rhythm', ['strips', ...CHECKS]);
const resultsByRhythm = RHYTHM_IDS.map((rhythmId) => {
  const results = checkRhythm(rhythmId, Number(options['first-seed']), Number(options.seeds));
  printAgreement(rhythmId, results);
  if (options.list) printDisagreements(results);
  return results;
});
printAgreement('all', resultsByRhythm.flat());

const isGoalMet = resultsByRhythm.every((results) =>
  CHECKS.every((check) => getAgreement(results, check) >= MIN_AGREEMENT),
);
if (!isGoalMet) {
  console.error(`Agreement is under ${100 * MIN_AGREEMENT}% for at least one rhythm and check.`);
  process.exitCode = 1;
}

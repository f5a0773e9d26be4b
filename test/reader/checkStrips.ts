// Usage: npm run check:strips -- [--first-seed 0] [--seeds 2000] [--list]
import { fork } from 'node:child_process';
import { parseArgs } from 'node:util';

import { CORE_RHYTHM_IDS } from '@/ecg/rhythmIds';

import { MIN_AGREEMENT, getAgreement, type checkRhythm, type StripResult } from './checkRhythm';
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

function checkInChildProcess(
  ...parameters: Parameters<typeof checkRhythm>
): Promise<StripResult[]> {
  return new Promise((resolve, reject) => {
    const child = fork(require.resolve('./checkRhythmProcess'));
    child.once('message', (results: StripResult[]) => resolve(results));
    child.once('close', (exitCode) =>
      reject(
        new Error(
          `checkRhythm(${parameters.join(', ')}) exited with code ${exitCode} and no results`,
        ),
      ),
    );
    child.send(parameters);
  });
}

async function checkStrips(
  firstSeed: number,
  seedCount: number,
  shouldList: boolean,
): Promise<void> {
  const resultsByRhythm = await Promise.all(
    CORE_RHYTHM_IDS.map(async (rhythmId) => ({
      rhythmId,
      results: await checkInChildProcess(rhythmId, firstSeed, seedCount),
    })),
  );

  printRow('rhythm', ['strips', ...CHECKS]);
  for (const { rhythmId, results } of resultsByRhythm) {
    printAgreement(rhythmId, results);
    if (shouldList) printDisagreements(results);
  }
  const allResults = resultsByRhythm.flatMap(({ results }) => results);
  printAgreement('all', allResults);

  const isGoalMet = resultsByRhythm.every(({ results }) =>
    CHECKS.every((check) => getAgreement(results, check) >= MIN_AGREEMENT),
  );
  if (!isGoalMet) {
    console.error(`Agreement is under ${100 * MIN_AGREEMENT}% for at least one rhythm and check.`);
    process.exitCode = 1;
  }
}

const { values: options } = parseArgs({
  options: {
    'first-seed': { type: 'string', default: '0' },
    seeds: { type: 'string', default: '2000' },
    list: { type: 'boolean', default: false },
  },
});

checkStrips(Number(options['first-seed']), Number(options.seeds), options.list);

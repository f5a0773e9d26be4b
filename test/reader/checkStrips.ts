// Usage: npm run check:strips -- [--count 500] [--seed 0] [--rhythm pac]... [--level ward]...
//   [--workers 2] [--list]
import { fork } from 'node:child_process';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import * as v from 'valibot';

import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { STRIP_LEVELS, getStripId, type StripLevel } from '@/ecg/strip';

import type { StripBatch, StripResult } from './checkRhythm';
import { CHECKS, type Check } from './compareReading';

/** The fraction of each rhythm's strips that must pass each check. */
const MIN_AGREEMENT: Record<StripLevel, number> = { textbook: 0.995, ward: 0.97 };

const integerSchema = v.pipe(v.string(), v.digits(), v.transform(Number));
const optionsSchema = v.object({
  count: v.pipe(integerSchema, v.minValue(1)),
  seed: integerSchema,
  rhythm: v.array(v.picklist(RHYTHM_IDS)),
  level: v.array(v.picklist(STRIP_LEVELS)),
  workers: v.pipe(integerSchema, v.minValue(1)),
  list: v.boolean(),
});

function checkInChildProcess(batches: readonly StripBatch[]): Promise<StripResult[]> {
  return new Promise((resolve, reject) => {
    const child = fork(require.resolve('./checkRhythmProcess'));
    child.once('message', resolve);
    child.once('close', (exitCode) =>
      reject(new Error(`checkRhythmProcess exited with code ${exitCode} and no results`)),
    );
    child.send(batches);
  });
}

function getAgreement(results: readonly StripResult[], check: Check): number {
  return results.filter((result) => !result.failedChecks.includes(check)).length / results.length;
}

function printRow(label: string, cells: readonly string[]): void {
  console.log(label.padEnd(38) + cells.map((cell) => cell.padStart(9)).join(''));
}

function reportAgreement(label: string, level: StripLevel, results: readonly StripResult[]): void {
  const percentages = CHECKS.map((check) => `${(100 * getAgreement(results, check)).toFixed(2)}%`);
  const isGoalMet = CHECKS.every((check) => getAgreement(results, check) >= MIN_AGREEMENT[level]);
  printRow(`${level} ${label}`, [
    String(results.length),
    ...percentages,
    isGoalMet ? 'met' : 'MISSED',
  ]);
  if (!isGoalMet) process.exitCode = 1;
}

function printDisagreements(results: readonly StripResult[]): void {
  for (const result of results.filter(({ failedChecks }) => failedChecks.length > 0)) {
    console.log(
      `  ${getStripId(result)}: ${result.failedChecks.join(', ')}; read as ${result.readAs}`,
    );
  }
}

async function checkStrips(options: v.InferOutput<typeof optionsSchema>): Promise<void> {
  const { count, seed, workers } = options;
  printRow('', ['strips', ...CHECKS, 'goal']);
  for (const level of options.level) {
    const batches = options.rhythm.map((rhythmId) => ({ rhythmId, level, seed, count }));
    const shards = Array.from({ length: workers }, (_, worker) =>
      batches.filter((_, index) => index % workers === worker),
    );
    const results = (await Promise.all(shards.map(checkInChildProcess))).flat();
    for (const rhythmId of options.rhythm) {
      const rhythmResults = results.filter((result) => result.rhythmId === rhythmId);
      reportAgreement(rhythmId, level, rhythmResults);
      if (options.list) printDisagreements(rhythmResults);
    }
    reportAgreement('all', level, results);
  }
}

const { values } = parseArgs({
  options: {
    count: { type: 'string', default: '500' },
    seed: { type: 'string', default: '0' },
    rhythm: { type: 'string', multiple: true, default: [...RHYTHM_IDS] },
    level: { type: 'string', multiple: true, default: [...STRIP_LEVELS] },
    workers: { type: 'string', default: String(availableParallelism()) },
    list: { type: 'boolean', default: false },
  },
});

checkStrips(v.parse(optionsSchema, values));

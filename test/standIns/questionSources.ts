import type { AbgCase } from '@/abg/abgCase';
import { generateCase } from '@/abg/generateCase';
import { createRandom } from '@/random/mulberry32';
import { sampleSeed } from '@/random/sampling';
import type { QuestionSource } from '@/state/appDependencies';

export function createSeededQuestionSource(seed = 1): QuestionSource {
  const random = createRandom(seed);
  return { createSeed: () => sampleSeed(random), createAbgCase: generateCase };
}

/** Returns the supplied values first, then seeded ones. The first seed picks the first session. */
export function createSuppliedQuestionSource(supplied: {
  seeds?: readonly number[];
  abgCases?: readonly AbgCase[];
}): QuestionSource {
  const seeds = [...(supplied.seeds ?? [])];
  const abgCases = [...(supplied.abgCases ?? [])];
  const fallback = createSeededQuestionSource();
  return {
    createSeed: () => seeds.shift() ?? fallback.createSeed(),
    createAbgCase: (seed, selection) => abgCases.shift() ?? fallback.createAbgCase(seed, selection),
  };
}

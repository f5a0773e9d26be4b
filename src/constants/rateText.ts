import { MAX_RATE_BPM } from '@/quiz/parseRate';
import type { RateRange } from '@/quiz/rateMarking';

export const RATE_TEXT = {
  methods: {
    largeBoxes: {
      name: 'Large boxes',
      icon: 'grid-outline',
      summary: 'For regular rhythms: 300 ÷ the large boxes between two R waves',
      prompt: 'Divide 300 by the large boxes between two R waves. Each small box adds 0.2.',
      steps: [
        {
          icon: 'grid-outline',
          heading: 'Count large boxes from one R wave to the next',
          body: 'Each small box left over adds 0.2, so three large and two small make 3.4.',
        },
        {
          icon: 'calculator-outline',
          heading: 'Divide 300 by that count',
          body: 'One to six large boxes give 300, 150, 100, 75, 60 and 50. Or divide 1500 by the small boxes.',
        },
      ],
    },
    sixSecond: {
      name: 'Six-second',
      icon: 'stopwatch-outline',
      summary: 'For any rhythm: 10 × the complexes in six seconds',
      prompt: 'Count the QRS complexes from the left edge to the 6 s mark, then multiply by 10.',
      steps: [
        {
          icon: 'stopwatch-outline',
          heading: 'Count the QRS complexes in six seconds',
          body: 'Use the upper strip, from its left edge to the second tick. Count early and wide beats too.',
        },
        {
          icon: 'calculator-outline',
          heading: 'Multiply by 10',
          body: 'Seven complexes give 70 bpm. With no complexes, the rate is 0.',
        },
      ],
    },
  },
  fieldLabel: 'Heart rate',
  unit: 'bpm',
  errors: {
    empty: 'Enter the rate first.',
    unreadable: 'That is not a number. Enter digits, such as 75.',
    negative: 'A rate cannot be negative.',
    tooHigh: `That is too high. Enter a rate up to ${MAX_RATE_BPM}.`,
  },
  finish: 'Finish drill',
  working: 'The working',
  noComplexes: 'There are no complexes to count.',
  formatVerdict: (isCorrect: boolean, enteredBpm: number): string =>
    `${isCorrect ? 'Correct' : 'Wrong'}. You entered ${enteredBpm}`,
  formatRate: (rateBpm: number): string =>
    rateBpm === 0 ? 'The answer is 0' : `The rate is ${rateBpm} bpm`,
  formatLargeBoxWorking: (largeBoxCount: number, resultBpm: number): string =>
    `300 ÷ ${largeBoxCount} large boxes = ${resultBpm}`,
  formatSixSecondWorking: (complexCount: number, resultBpm: number): string =>
    `${complexCount} complexes × 10 = ${resultBpm}`,
  formatTolerance: ({ minBpm, maxBpm }: RateRange): string =>
    maxBpm === 0
      ? 'Only 0 is accepted.'
      : `Accepted: ${minBpm} to ${maxBpm} bpm, which is within 10% or 5 bpm, whichever is larger.`,
  formatExactCount: (resultBpm: number): string =>
    `${resultBpm} is accepted too: the count is exact, but it only estimates the rate.`,
} as const;

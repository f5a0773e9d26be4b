import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { STRIP_LEVELS } from '@/ecg/strip';
import { pickIntervalDrill } from '@/quiz/pickIntervalQuestions';
import { createRandom } from '@/random/mulberry32';

import { isReaderCorrect } from './isReaderCorrect';

function pickQuestions(count, level) {
  return pickIntervalDrill(
    count,
    { questionPool: RHYTHM_IDS, durationS: 6, level },
    createRandom(1),
  );
}

test.each(STRIP_LEVELS)('the blind reader passes 99%% of 300 %s questions', (level) => {
  expect(pickQuestions(300, level).filter(isReaderCorrect).length).toBeGreaterThanOrEqual(297);
});

test('the blind reader fails questions whose answer is two small boxes out', () => {
  const questions = pickQuestions(15, 'textbook').map((question) => ({
    ...question,
    expectedMs: (question.expectedMs ?? 0) + 80,
  }));
  expect(questions.filter(isReaderCorrect)).toEqual([]);
});

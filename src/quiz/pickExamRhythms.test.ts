import { getRhythm } from '@/ecg/rhythmCatalog';
import { CORE_RHYTHM_IDS, RHYTHM_GROUPS } from '@/ecg/rhythmIds';
import { createRandom } from '@/random/mulberry32';

import { EXAM_IDS, EXAMS } from './exams';
import { pickExamRhythms } from './pickExamRhythms';

function pickExams(examId) {
  const { questionPool, stripCount } = EXAMS[examId];
  return Array.from({ length: 200 }, (_, seed) =>
    pickExamRhythms(questionPool, stripCount, createRandom(seed)),
  );
}

describe.each(EXAM_IDS)('the %s exam', (examId) => {
  test('holds each lethal rhythm of its pool', () => {
    const lethalIds = EXAMS[examId].questionPool.filter((id) => getRhythm(id).isLethal);
    for (const exam of pickExams(examId)) expect(exam).toEqual(expect.arrayContaining(lethalIds));
  });

  test('asks no rhythm twice running', () => {
    const repeats = pickExams(examId).flatMap((exam) =>
      exam.filter((id, index) => id === exam[index + 1]),
    );
    expect(repeats).toEqual([]);
  });
});

test('the standard exam holds each core rhythm, and five more', () => {
  for (const exam of pickExams('standard')) {
    expect(exam).toHaveLength(20);
    expect(new Set(exam)).toEqual(new Set(CORE_RHYTHM_IDS));
  }
});

test('the standard exam can open with any rhythm', () => {
  expect(new Set(pickExams('standard').map(([first]) => first))).toEqual(new Set(CORE_RHYTHM_IDS));
});

test('the telemetry exam has 30 different rhythms from every family', () => {
  for (const exam of pickExams('telemetry')) {
    expect(new Set(exam).size).toBe(30);
    expect(new Set(exam.map((id) => getRhythm(id).group))).toEqual(new Set(RHYTHM_GROUPS));
  }
});

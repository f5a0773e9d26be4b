import { sampleStrips } from '@test/findings/sampleStrips';

import { findNextQuestion, listFittingRhythms } from './decisionChart';
import { readFindings } from './findings/readFindings';
import { RHYTHM_IDS } from './rhythmIds';

/** The rhythms at the end of the route that `findings` take, or none if a step has no branch. */
function followChart(findings, answers = []) {
  const question = findNextQuestion(answers);
  if (!question) return listFittingRhythms(answers);
  const branch = question.branches.find(({ answer }) =>
    answer.coversValue(findings[answer.kind].value),
  );
  return branch ? followChart(findings, [...answers, branch.answer]) : [];
}

test.each(RHYTHM_IDS)('the findings of %s lead to it alone, at both levels', (rhythmId) => {
  const results = sampleStrips(rhythmId).map((strip) => followChart(readFindings(strip, 'ms')));
  expect([...new Set(results.map(String))]).toEqual([rhythmId]);
});

test('the chart rules out pacing, and then starts with the rate', () => {
  const { kind, branches } = findNextQuestion([]);
  expect([kind, findNextQuestion([branches[0].answer]).kind]).toEqual(['pacing', 'rate']);
});

import { RHYTHMS } from '@/ecg/rhythmCatalog';
import { listFalseSentences } from '@test/findings/claims';
import { measureStrip } from '@test/findings/measureStrip';
import { findStrip, sampleStrips } from '@test/findings/sampleStrips';

import { FINDING_KINDS, STEP_KINDS } from './findingKinds';
import { readFindings } from './readFindings';
import { meetsCriterion } from './ruleOutRhythm';

const getFirstStrip = (rhythmId) => findStrip(rhythmId, 'textbook', () => true);

describe.each(RHYTHMS)('the findings of $id', ({ id, criteria }) => {
  const strips = sampleStrips(id);

  test('are true of the strip', () => {
    const falseSentences = strips.flatMap((strip) => {
      const evidence = Object.values(readFindings(strip, 'ms')).map((finding) => finding.evidence);
      return listFalseSentences(measureStrip(strip), evidence.join(' ')).map(
        (sentence) => `${strip.level} seed ${strip.seed}: ${sentence}`,
      );
    });
    expect(falseSentences).toEqual([]);
  });

  test('meet the criteria that Learn shows', () => {
    const failedKinds = strips
      .map((strip) => readFindings(strip, 'ms'))
      .flatMap((findings) =>
        FINDING_KINDS.filter((kind) => !meetsCriterion(findings, criteria, kind)),
      );
    expect(failedKinds).toEqual([]);
  });

  test('have no figure in ms when the unit is seconds', () => {
    expect(JSON.stringify(strips.map((strip) => readFindings(strip, 's')))).not.toMatch(/\bms\b/);
  });

  test('do not depend on the rhythm id', () => {
    const [strip] = strips;
    expect(readFindings({ ...strip, rhythmId: undefined }, 'ms')).toEqual(
      readFindings(strip, 'ms'),
    );
  });
});

test('only Mobitz I is described as grouped beats', () => {
  const summaries = sampleStrips('mobitzII').map(
    (strip) => readFindings(strip, 'ms').regularity.summary,
  );
  expect(summaries.join()).not.toContain('Grouped');
});

test('a wandering pacemaker is not described as irregularly irregular', () => {
  const summaries = sampleStrips('wanderingPacemaker').map(
    (strip) => readFindings(strip, 'ms').regularity.summary,
  );
  expect(new Set(summaries)).toEqual(new Set(['Slightly irregular']));
});

test('the rate of a pacemaker that fails to capture is not called underlying', () => {
  const { summary } = readFindings(getFirstStrip('failureToCapture'), 'ms').rate;
  expect(summary).toMatch(/^\d+ bpm, paced at \d+$/);
});

test('a QRS that the right edge cuts off is mentioned', () => {
  const strip = findStrip(
    'firstDegreeBlock',
    'textbook',
    ({ beats, pWaves }) => pWaves.at(-1).onsetMs > beats.at(-1).peakMs,
  );
  expect(readFindings(strip, 'ms').pWaves.evidence).toContain('the paper ends before its QRS');
});

test.each(STEP_KINDS)('the evidence check rejects the %s of another strip', (kind) => {
  const measured = measureStrip(getFirstStrip('mobitzI'));
  const accepted = [
    'normalSinus',
    'atrialFlutter',
    'pvc',
    'asystole',
    'wanderingPacemaker',
    'vtRun',
  ]
    .map((rhythmId) => readFindings(getFirstStrip(rhythmId), 'ms')[kind].evidence)
    .filter((evidence) => listFalseSentences(measured, evidence).length === 0);
  expect(accepted).toEqual([]);
});

test('the evidence check accepts each pacing finding for its own strip only', () => {
  const strips = [
    'normalSinus',
    'atrialPaced',
    'ventricularPaced',
    'avPaced',
    'failureToCapture',
    'failureToSense',
  ].map(getFirstStrip);
  for (const strip of strips) {
    const { evidence } = readFindings(strip, 'ms').pacing;
    const accepting = strips.filter(
      (other) => listFalseSentences(measureStrip(other), evidence).length === 0,
    );
    expect(accepting.map(({ rhythmId }) => rhythmId)).toEqual([strip.rhythmId]);
  }
});

import { RHYTHMS } from '@/ecg/rhythmCatalog';
import { isEvidenceTrue } from '@test/findings/isEvidenceTrue';
import { measureStrip } from '@test/findings/measureStrip';
import { sampleStrips } from '@test/findings/sampleStrips';

import { FINDING_KINDS } from './findingKinds';
import { readFindings } from './readFindings';

describe.each(RHYTHMS)('the findings of $id', ({ id, criteria }) => {
  const strips = sampleStrips(id);

  test('are true of the strip', () => {
    const falseEvidence = strips.flatMap((strip) =>
      Object.values(readFindings(strip)).filter(
        ({ evidence }) => !isEvidenceTrue(measureStrip(strip), evidence),
      ),
    );
    expect(falseEvidence).toEqual([]);
  });

  test('meet the criteria that Learn shows', () => {
    const failedKinds = strips
      .map(readFindings)
      .flatMap((findings) =>
        FINDING_KINDS.filter((kind) => !criteria[kind].allowed.includes(findings[kind].value)),
      );
    expect(failedKinds).toEqual([]);
  });

  test('do not depend on the rhythm id', () => {
    expect(readFindings({ ...strips[0], rhythmId: undefined })).toEqual(readFindings(strips[0]));
  });
});

test.each(FINDING_KINDS)('the evidence check rejects the %s of another strip', (kind) => {
  const [strip] = sampleStrips('mobitzI');
  const otherStrips = ['normalSinus', 'atrialFlutter', 'pvc', 'asystole'].map(
    (rhythmId) => sampleStrips(rhythmId)[0],
  );
  const accepted = otherStrips
    .map((otherStrip) => readFindings(otherStrip)[kind].evidence)
    .filter((evidence) => isEvidenceTrue(measureStrip(strip), evidence));
  expect(accepted).toEqual([]);
});

import * as fc from 'fast-check';

import { SIZE, SPACE } from '@/design/metrics';
import { STRIP_SIZE } from '@/design/stripMetrics';
import { findViewCenterX } from '@/drawing/markFocus';
import { layOutMarks } from '@/drawing/markLayout';
import { findVoltageRange, projectVoltage } from '@/drawing/projection';
import { FINDING_KINDS } from '@/ecg/findings/findingKinds';
import { markStrip } from '@/ecg/findings/markStrip';
import { generateStrip } from '@/ecg/generateStrip';
import { RHYTHM_IDS } from '@/ecg/rhythmIds';
import { STRIP_DURATIONS_S, STRIP_LEVELS } from '@/ecg/strip';

import { layOutViewer } from './viewerLayout';

const PHONES = [
  { width: 360, maxHeight: 270, pixelRatio: 3 },
  { width: 360, maxHeight: 260, pixelRatio: 2 },
  { width: 375, maxHeight: 270, pixelRatio: 2 },
  { width: 400, maxHeight: 280, pixelRatio: 3 },
  { width: 412, maxHeight: 330, pixelRatio: 2.625 },
  { width: 390, maxHeight: Infinity, pixelRatio: 3 },
];

/** `options` fixes any of the values that are otherwise sampled. */
function checkEveryLayout(options, assertion) {
  const arbitrary = fc.record({
    rhythmId: fc.constantFrom(...RHYTHM_IDS),
    seed: fc.nat(),
    durationS: fc.constantFrom(...STRIP_DURATIONS_S),
    level: fc.constantFrom(...STRIP_LEVELS),
    kind: fc.constantFrom(undefined, ...FINDING_KINDS),
    form: fc.constantFrom('full', 'short'),
    zoom: fc.constantFrom(1, 2),
    isMeasuring: fc.boolean(),
    hasMarks: fc.boolean(),
  });
  const property = fc.property(arbitrary, fc.constantFrom(...PHONES), (sampled, phone) => {
    const constraints = { ...sampled, ...phone, ...options };
    const strip = generateStrip(constraints);
    const layout = layOutViewer(strip, constraints);
    const { marks, focusMs } = markStrip(strip, 's', constraints.kind);
    const markLayout = layOutMarks(marks, strip, layout.closeUp, STRIP_SIZE.labelFont);
    assertion({ ...layout, constraints, strip, marks, focusMs, markLayout });
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
}

function expectTraceOnPaper(strip, geometry) {
  const { minMv, maxMv } = findVoltageRange(strip);
  expect(projectVoltage(geometry, maxMv)).toBeGreaterThanOrEqual(0);
  expect(projectVoltage(geometry, minMv)).toBeLessThanOrEqual(geometry.height);
}

test('the viewer and its toolbar fit maxHeight', () => {
  checkEveryLayout({}, ({ closeUp, overview, constraints }) => {
    const height = (overview?.height ?? 0) + closeUp.height + SIZE.touchTarget;
    expect(height).toBeLessThanOrEqual(constraints.maxHeight);
  });
});

test("the full form's heights and time scale do not depend on the rhythm", () => {
  const getSizes = ({ closeUp, overview }) =>
    [closeUp, overview].map(({ height, ptPerMs }) => ({ height, ptPerMs }));
  checkEveryLayout({ form: 'full' }, (layout) => {
    const flatStrip = generateStrip({ ...layout.constraints, rhythmId: 'asystole' });
    expect(getSizes(layout)).toEqual(getSizes(layOutViewer(flatStrip, layout.constraints)));
  });
});

test('every form has one scale', () => {
  checkEveryLayout({ zoom: 1 }, ({ strip, closeUp: { ptPerMs, ptPerMv }, constraints }) => {
    const { closeUp } = layOutViewer(strip, { ...constraints, form: 'comparison' });
    expect(closeUp).toMatchObject({ ptPerMs, ptPerMv });
  });
});

test('the close-up shows three whole seconds', () => {
  checkEveryLayout({ zoom: 1 }, ({ closeUp, visibleWidth }) =>
    expect(visibleWidth / closeUp.ptPerMs).toBeGreaterThanOrEqual(3000),
  );
});

test('the overview shows the whole strip across the width, at 25 mm/s and 10 mm/mV', () => {
  checkEveryLayout({ form: 'full' }, ({ overview, constraints: { durationS, width } }) => {
    expect(1000 * durationS * overview.ptPerMs).toBeCloseTo(width);
    expect(overview.ptPerMv / (1000 * overview.ptPerMs)).toBeCloseTo(10 / 25);
  });
});

test('no form or zoom crops the trace', () => {
  checkEveryLayout({}, ({ strip, closeUp, overview }) => {
    expectTraceOnPaper(strip, closeUp);
    if (overview) expectTraceOnPaper(strip, overview);
  });
});

test('the caliper handles are below the baseline', () => {
  checkEveryLayout({ isMeasuring: true }, ({ closeUp }) =>
    expect(closeUp.baselineY).toBeLessThan(closeUp.height - STRIP_SIZE.caliperBarOffset),
  );
});

test('switching calipers on does not move an unmarked trace', () => {
  checkEveryLayout({ form: 'full', hasMarks: false }, ({ strip, closeUp, constraints }) => {
    const toggled = layOutViewer(strip, { ...constraints, isMeasuring: !constraints.isMeasuring });
    expect(toggled.closeUp.baselineY).toBe(closeUp.baselineY);
  });
});

test.each([
  ['any strip', {}],
  ['VT 332', { rhythmId: 'ventricularTachycardia', seed: 332, level: 'textbook' }],
  ['PVC 18', { rhythmId: 'pvc', seed: 18, level: 'textbook' }],
])('the caliper readout and handles cover no label on %s', (_name, key) => {
  checkEveryLayout({ ...key, isMeasuring: true, hasMarks: true }, ({ closeUp, markLayout }) => {
    const handleTopY = closeUp.height - STRIP_SIZE.caliperBarOffset - STRIP_SIZE.caliperHandle / 2;
    const isCovered = ({ rect }) =>
      rect.y < STRIP_SIZE.textLane || rect.y + rect.height > handleTopY;
    expect(markLayout.labels.filter(isCovered)).toEqual([]);
  });
});

test("no label covers the cursor's handle", () => {
  checkEveryLayout({ form: 'full', hasCursor: true, hasMarks: true }, ({ closeUp, markLayout }) => {
    const handleTopY = closeUp.height - SPACE.xxs - STRIP_SIZE.caliperHandle;
    expect(markLayout.labels.filter(({ rect }) => rect.y + rect.height > handleTopY)).toEqual([]);
  });
});

test.each(['short', 'comparison'])('the %s form has room for every label', (form) => {
  checkEveryLayout({ form, zoom: 1, isMeasuring: false, hasMarks: true }, ({ marks, markLayout }) =>
    expect(markLayout.labels).toHaveLength(marks.length),
  );
});

test.each([
  ['any strip', {}],
  ['complete block 1', { rhythmId: 'completeHeartBlock', seed: 1, level: 'textbook', kind: 'qrs' }],
])('at 2× a finding of %s opens with a whole label in view', (_name, key) => {
  checkEveryLayout({ ...key, zoom: 2, hasMarks: true }, (layout) => {
    const { closeUp, markLayout, focusMs, visibleWidth } = layout;
    const focusX = focusMs * closeUp.ptPerMs;
    const centerX = findViewCenterX(markLayout.labels, focusX, visibleWidth, closeUp.width);
    const isInView = ({ rect }) =>
      rect.x >= centerX - visibleWidth / 2 && rect.x + rect.width <= centerX + visibleWidth / 2;
    expect(markLayout.labels.some(isInView)).toBe(true);
  });
});

test('zoom leaves a row for labels above any trace that has room for one unzoomed', () => {
  const options = { form: 'full', zoom: 2, maxHeight: 319, isMeasuring: true, hasTopLabels: true };
  checkEveryLayout(options, ({ strip, closeUp }) => {
    const { minMv, maxMv } = findVoltageRange(strip);
    const lanesHeight = STRIP_SIZE.textLane + STRIP_SIZE.labelLane;
    const unzoomedHeight = (10 * (maxMv - minMv) * closeUp.ptPerMm) / options.zoom;
    fc.pre(lanesHeight + unzoomedHeight < closeUp.height - 1);
    expect(Math.round(projectVoltage(closeUp, maxMv))).toBeGreaterThanOrEqual(lanesHeight);
  });
});

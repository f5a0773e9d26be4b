import { generateStrip } from '@/ecg/generateStrip';
import { sampleStrips } from '@test/findings/sampleStrips';

import { BASICS_LESSONS } from './basicsCatalog';
import { createLessonStrip } from './lessonStrip';

const { paper, largeBoxRate, sixSecondRate, measuring } = BASICS_LESSONS;

const findPart = ({ parts }, label) => parts.find((part) => part.label === label);
const matchFigures = (text, pattern) => text.match(pattern).slice(1).map(Number);

test.each(Object.values(BASICS_LESSONS))('$title fills in every figure', ({ example, parts }) => {
  const texts = sampleStrips(example.rhythmIds[0], ['textbook']).flatMap((strip) =>
    parts.flatMap(({ explain, mark }) => [explain(strip, 's'), JSON.stringify(mark(strip, 's'))]),
  );
  expect(texts.join('\n')).not.toMatch(/null|undefined|NaN|Infinity/);
});

test.each([
  ['Small box', 40],
  ['Large box', 200],
])('%s tints %d ms from a heavy line', (label, expectedMs) => {
  const [{ fromMs, toMs }] = findPart(paper, label).mark(
    generateStrip({ rhythmId: 'normalSinus', seed: 1, durationS: 6, level: 'textbook' }),
    'ms',
  ).marks;
  expect([fromMs % 200, toMs - fromMs]).toEqual([0, expectedMs]);
});

test('the stated R height is the rise of the marked samples', () => {
  for (const strip of sampleStrips(paper.example.rhythmIds[0], ['textbook'])) {
    const [{ fromMs, toMs, text }] = findPart(paper, 'Height').mark(strip).marks;
    const samplesPerMs = strip.sampleRateHz / 1000;
    const samples = strip.samples.slice(fromMs * samplesPerMs, toMs * samplesPerMs);
    const riseMm = 10 * (Math.max(...samples) - samples[0]);
    expect(Math.abs(parseInt(text, 10) - riseMm)).toBeLessThan(1);
  }
});

test('the large-box working comes within 10% of the rate', () => {
  for (const strip of sampleStrips(largeBoxRate.example.rhythmIds[0], ['textbook'])) {
    const text = findPart(largeBoxRate, 'Divide').explain(strip);
    const [boxCount, rateBpm] = matchFigures(text, /300 ÷ ([\d.]+) = (\d+)/);
    expect(rateBpm).toBe(Math.round(300 / boxCount));
    expect(Math.abs(rateBpm / strip.rateBpm - 1)).toBeLessThan(0.1);
  }
});

test('the six-second working counts the complexes on the strip', () => {
  const strip = generateStrip({
    rhythmId: sixSecondRate.example.rhythmIds[0],
    seed: 1,
    durationS: 6,
    level: 'textbook',
  });
  const beatCount = strip.beats.length;
  expect(findPart(sixSecondRate, 'Multiply').explain(strip)).toContain(
    `${beatCount} × 10 = ${beatCount * 10}`,
  );
});

test('the 1500 working gives the same rate as the 300 working', () => {
  for (const strip of sampleStrips(largeBoxRate.example.rhythmIds[0], ['textbook'])) {
    const [boxCount, rateBpm] = matchFigures(
      findPart(largeBoxRate, '1500').explain(strip),
      /1500 ÷ (\d+) = (\d+)/,
    );
    expect(rateBpm).toBe(Math.round(1500 / boxCount));
    expect(findPart(largeBoxRate, 'Divide').explain(strip)).toContain(`= ${rateBpm} `);
  }
});

test('the QTc of the measuring example is normal in men and women', () => {
  const qtcsMs = Array.from({ length: 15 }, (_, seed) => {
    const text = findPart(measuring, 'QTc').explain(
      createLessonStrip(measuring.example, seed),
      'ms',
    );
    return matchFigures(text, /= (\d+) ms/)[0];
  });
  expect(Math.max(...qtcsMs)).toBeLessThanOrEqual(440);
});

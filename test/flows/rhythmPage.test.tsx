import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { STEP_KINDS } from '@/ecg/findings/findingKinds';
import { generateStrip } from '@/ecg/generateStrip';
import { getRhythm } from '@/ecg/rhythmCatalog';
import { createSuppliedQuestionSource } from '@test/standIns/questionSources';
import { launchApp } from '@test/support/launchApp';
import { queryMarks } from '@test/support/queryMarks';
import { pressButton, pressControl } from '@test/support/userActions';

describe('a rhythm page', () => {
  test('shows the criteria, mistakes, caveats, significance and causes', async () => {
    await launchApp({ url: '/rhythm/mobitzI' });
    const { criteria, mistakes, caveats, significance, causes } = getRhythm('mobitzI');
    const summaries = STEP_KINDS.map((kind) => criteria[kind].summary);
    const texts = [
      ...summaries,
      ...mistakes,
      ...caveats,
      significance,
      ...causes,
      /^Also.*Wenckebach/,
    ];
    expect(texts.filter((text) => !screen.queryByText(text))).toEqual([]);
  });

  test('spells out a name that is an abbreviation', async () => {
    await launchApp({ url: '/rhythm/svt' });
    expect(screen.getByText('Supraventricular tachycardia')).toBeOnTheScreen();
  });

  test('opens a look-alike, from which Back returns', async () => {
    const app = await launchApp({ url: '/rhythm/junctional' });
    await pressButton(/^Sinus bradycardia/);
    expect(app.getPathname()).toBe('/rhythm/sinusBradycardia');
    await pressButton('Back');
    expect(app.getPathname()).toBe('/rhythm/junctional');
  });

  test('gives way to the next rhythm, so that Back still returns to Learn', async () => {
    const app = await launchApp({ url: '/learn' });
    await pressButton(/^SVT/);
    await pressButton('Next rhythm');
    expect(app.getPathname()).toBe('/rhythm/junctional');
    await pressButton('Back');
    expect(app.getPathname()).toBe('/learn');
  });

  test('offers practice at the end of a stage', async () => {
    const app = await launchApp({ url: '/rhythm/sinusTachycardia' });
    await pressButton('Practise sinus rhythms');
    expect(await app.readSession()).toMatchObject({ mode: 'rhythm', config: { stage: 'sinus' } });
  });

  test('shows the address of a source that fails to open', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No handler for the URL'));
    await launchApp({ url: '/rhythm/svt' });
    const { title, url } = getRhythm('svt').source;
    await pressControl('link', title);
    expect(screen.getByRole('alert')).toHaveTextContent(url, { exact: false });
  });

  test('is not found for an unknown rhythm', async () => {
    await launchApp({ url: '/rhythm/brugada' });
    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});

describe('the example on a rhythm page', () => {
  test('is replaced by New example, with its findings', async () => {
    const seeds = [1, 2];
    const [firstPr, secondPr] = seeds.map(
      (seed) =>
        `PR: ${generateStrip({ rhythmId: 'firstDegreeBlock', seed, durationS: 6, level: 'textbook' }).prMs} ms, constant`,
    );
    await launchApp({
      url: '/rhythm/firstDegreeBlock',
      questionSource: createSuppliedQuestionSource({ seeds }),
    });
    expect(screen.getByLabelText(firstPr)).toBeOnTheScreen();
    await pressButton('New example');
    expect(screen.getByLabelText(secondPr)).toBeOnTheScreen();
    expect(screen.queryByLabelText(firstPr)).toBeNull();
  });

  test('loses its marks when the switch is turned off', async () => {
    await launchApp({ url: '/rhythm/mobitzII' });
    expect(queryMarks('no QRS')).not.toHaveLength(0);
    await pressControl('switch', 'Marks');
    expect(queryMarks('no QRS')).toHaveLength(0);
  });

  test('marks only the tapped finding, until its row is tapped again', async () => {
    await launchApp({ url: '/rhythm/mobitzII' });
    await pressControl('checkbox', /^QRS/);
    expect(queryMarks(/^QRS \d+$/)).toHaveLength(1);
    expect(queryMarks('no QRS')).toHaveLength(0);
    await pressControl('checkbox', /^QRS/);
    expect(queryMarks('no QRS')).not.toHaveLength(0);
  });

  test('turns its marks back on when a finding is tapped', async () => {
    await launchApp({ url: '/rhythm/svt' });
    await pressControl('switch', 'Marks');
    await pressControl('checkbox', /^Rate/);
    expect(screen.getByRole('switch', { name: 'Marks' })).toBeChecked();
    expect(queryMarks(/^\d+ bpm$/)).toHaveLength(1);
  });
});

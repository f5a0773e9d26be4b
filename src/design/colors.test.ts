import { SCHEME_COLORS } from './colors';

const MIN_TEXT_CONTRAST = 4.5;
const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

function parseChannels(hexColor) {
  return hexColor.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);
}

function getLuminance(channels) {
  return LUMINANCE_WEIGHTS.reduce((sum, weight, index) => {
    const value = channels[index];
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(first, second) {
  const luminances = [first, second].map((channels) => getLuminance(channels) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

function blendChannels(overlay, backdrop) {
  const alpha = overlay[3];
  return backdrop.map((value, index) => overlay[index] * alpha + value * (1 - alpha));
}

function listPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listPairs(
    ['text', 'muted', 'accent', 'measurement', 'correct', 'incorrect'],
    ['page', 'card', 'paper'],
  ),
  ...listPairs(['onFill', 'onFillMuted'], ['crimson', 'crimsonDeep', 'tile']),
  ...listPairs(['text'], ['smallBox', 'largeBox']),
  ['muted', 'border'],
];

test('getContrast gives the published ratio for grey #777777 on white', () => {
  expect(getContrast(parseChannels('#777777'), parseChannels('#FFFFFF'))).toBeCloseTo(4.48, 2);
});

describe.each(Object.entries(SCHEME_COLORS))('WCAG AA in the %s scheme', (_scheme, colors) => {
  test.each(TEXT_PAIRS)('%s on %s', (foreground, background) => {
    const contrast = getContrast(
      parseChannels(colors[foreground]),
      parseChannels(colors[background]),
    );

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(listPairs(['muted', 'accent'], ['page', 'tile', 'crimson']))(
    '%s on the translucent tab bar over %s',
    (foreground, backdrop) => {
      const background = blendChannels(
        parseChannels(colors.translucentCard),
        parseChannels(colors[backdrop]),
      );

      expect(getContrast(parseChannels(colors[foreground]), background)).toBeGreaterThanOrEqual(
        MIN_TEXT_CONTRAST,
      );
    },
  );
});

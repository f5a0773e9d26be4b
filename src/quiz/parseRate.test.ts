import { parseRate } from './parseRate';

test.each([
  '75',
  ' 75 ',
  '075',
  '75 bpm',
  '75BPM',
  '75.0',
  '75,0',
  '75.',
  '+75',
  '75/min',
  '75 beats per minute',
  '74.6',
  '75\u00a0bpm',
  '７５',
  '７５．０　ｂｐｍ',
  '٧٥',
  '۷۵',
])('reads %j as 75', (text) => {
  expect(parseRate(text)).toEqual({ isValid: true, bpm: 75 });
});

test.each([0, 400])('accepts the limit %i', (bpm) => {
  expect(parseRate(String(bpm))).toEqual({ isValid: true, bpm });
});

test.each([
  ['', 'empty'],
  ['   ', 'empty'],
  ['seventy', 'unreadable'],
  ['bpm', 'unreadable'],
  ['.', 'unreadable'],
  ['7 5', 'unreadable'],
  ['70-80', 'unreadable'],
  ['1e2', 'unreadable'],
  ['0x4b', 'unreadable'],
  ['7.5.0', 'unreadable'],
  ['1,000', 'unreadable'],
  ['-75', 'negative'],
  ['−75', 'negative'],
  ['401', 'tooHigh'],
  ['9'.repeat(400), 'tooHigh'],
])('refuses %j as %s', (text, error) => {
  expect(parseRate(text)).toEqual({ isValid: false, error });
});

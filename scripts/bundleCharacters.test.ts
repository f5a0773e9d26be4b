import { listIconCharacters, listTextCharacters } from './bundleCharacters';

const ACCESSIBILITY = String.fromCodePoint(61696);
const ACCESSIBILITY_OUTLINE = String.fromCodePoint(61697);

test('text includes the characters that the minifier escaped', () => {
  expect(listTextCharacters(String.raw`\u2082\xb7`)).toBe('·₂');
});

test('text includes the capitals that textTransform shows', () => {
  expect(listTextCharacters('é')).toBe('Éé');
});

test('icons include one that is named in a conditional', () => {
  expect(listIconCharacters(`a?'accessibility-outline':b`)).toBe(ACCESSIBILITY_OUTLINE);
});

test('icons include the outline of a named icon', () => {
  expect(listIconCharacters('{icon:"accessibility"}')).toBe(ACCESSIBILITY + ACCESSIBILITY_OUTLINE);
});

test("icons exclude the keys of the font's table", () => {
  expect(listIconCharacters('{accessibility:61696,"accessibility-outline":61697}')).toBe('');
});

import leven from 'leven';

import { RHYTHMS } from './rhythmCatalog';
import type { RhythmDef } from './rhythmDef';
import type { RhythmId } from './rhythmIds';

/** A word as it was written, then the other ways to write it. */
type Word = readonly [string, ...string[]];

interface Phrase {
  readonly words: readonly Word[];
  readonly key: string;
}

const SYNONYM_GROUPS = [
  ['1', 'i', '1st', 'first', 'one'],
  ['2', 'ii', '2nd', 'second', 'two'],
  ['3', 'iii', '3rd', 'third', 'three'],
  ['block', 'avb', 'hb'],
  ['artefact', 'artifact'],
  ['arrhythmia', 'dysrhythmia'],
  ['paced', 'pacer', 'pacing'],
];
const FILLER_WORDS = ['rhythm', 'syndrome', 'with', 'w', 'the'];
/** A word may have one typing error for each so many letters. */
const LETTERS_PER_ERROR = 5;

function parseWords(text: string): Word[] {
  const words = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’]s\b/g, '')
    .replace(/°/g, ' degree ')
    .replace(/([a-z])(\d)/g, '$1 $2')
    .match(/[a-z\d]+/g);
  return (words ?? []).map((word) => [
    word,
    ...(SYNONYM_GROUPS.find((group) => group.includes(word)) ?? []),
  ]);
}

function isPrefix([typed]: Word, word: Word): boolean {
  return word.some((spelling) => spelling.startsWith(typed) || `${spelling}s` === typed);
}

function isMisspelling([typed]: Word, [spelling]: Word): boolean {
  const maxErrorCount = Math.floor(Math.max(typed.length, spelling.length) / LETTERS_PER_ERROR);
  return leven(typed, spelling) <= maxErrorCount;
}

/** Order matters, since "second-degree type I" holds every word of "second-degree type II". */
function hasWordsInOrder(words: readonly Word[], [typed, ...rest]: readonly Word[]): boolean {
  if (!typed) return true;
  const index = words.findIndex((word) => isPrefix(typed, word));
  return index >= 0 && hasWordsInOrder(words.slice(index + 1), rest);
}

/** "A-fib", "a fib" and "AFib" have one key, as do "third degree" and "3rd-degree". */
function createPhrase(words: readonly Word[]): Phrase {
  return { words, key: words.map(([spelling, synonym]) => synonym ?? spelling).join('') };
}

interface SearchEntry {
  readonly rhythmId: RhythmId;
  readonly names: readonly Phrase[];
  /** Its names, and the terms that its page explains. */
  readonly phrases: readonly Phrase[];
  readonly words: readonly Word[];
}

function createEntry({ id, name, fullName, otherNames, searchTerms = [] }: RhythmDef): SearchEntry {
  const names = [name, fullName, ...otherNames].map(parseWords).map(createPhrase);
  const phrases = [...names, ...searchTerms.map(parseWords).map(createPhrase)];
  return { rhythmId: id, names, phrases, words: phrases.flatMap(({ words }) => words) };
}

const ENTRIES = RHYTHMS.map(createEntry);
const VOCABULARY = ENTRIES.flatMap(({ words }) => words);

/** The best kind of match first. */
const MATCHERS: readonly ((entry: SearchEntry, query: Phrase) => boolean)[] = [
  ({ names }, query) => names.some(({ key }) => key === query.key),
  ({ phrases }, query) => phrases.some(({ key }) => key === query.key),
  ({ names }, query) => names.some(({ key }) => key.startsWith(query.key)),
  ({ names }, query) => names.some(({ words }) => hasWordsInOrder(words, query.words)),
  ({ phrases }, query) =>
    phrases.some(
      ({ key, words }) => key.startsWith(query.key) || hasWordsInOrder(words, query.words),
    ),
];

function findMatches(typedWords: readonly Word[]): SearchEntry[] {
  if (typedWords.length === 0) return [];
  const query = createPhrase(typedWords);
  const matches = MATCHERS.flatMap((isMatch) => ENTRIES.filter((entry) => isMatch(entry, query)));
  if (matches.length > 0) return matches;
  // A query such as "AF RVR" spans several phrases.
  return ENTRIES.filter(({ words }) =>
    typedWords.every((typed) => hasWordsInOrder(words, [typed])),
  );
}

/** Drops filler words, and replaces each unknown word with one that it misspells. */
function correctWords(typedWords: readonly Word[]): Word[] {
  return typedWords
    .filter(([typed]) => !FILLER_WORDS.includes(typed))
    .map((typed) =>
      hasWordsInOrder(VOCABULARY, [typed])
        ? typed
        : (VOCABULARY.find((word) => isMisspelling(typed, word)) ?? typed),
    );
}

/** The rhythms that `text` names, the best match first. */
export function searchRhythms(text: string): RhythmId[] {
  const typedWords = parseWords(text);
  const matches = findMatches(typedWords);
  const results = matches.length > 0 ? matches : findMatches(correctWords(typedWords));
  return [...new Set(results.map(({ rhythmId }) => rhythmId))];
}

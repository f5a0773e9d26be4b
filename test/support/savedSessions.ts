import { getRhythm } from '@/ecg/rhythmCatalog';
import { getQuestion } from '@/quiz/session';
import type { KeyValueStorage } from '@/storage/keyValueStorage';
import { readSnapshot } from '@/storage/readSnapshot';
import { getWrongAnswer } from '@test/standIns/storeDriver';

/** Every saved session, oldest first. */
export async function readSessions(storage: KeyValueStorage) {
  const { data } = await readSnapshot(storage);
  return data.history.flat();
}

/** The saved session whose id is in `url`. */
export async function readSessionAtUrl(storage: KeyValueStorage, url: string) {
  const session = (await readSessions(storage)).find(({ id }) => url.includes(id));
  if (!session) throw new Error(`No saved session matches the URL ${url}`);
  return session;
}

/** No screen reveals a question's answer, so tests read it from storage. */
export async function readQuestionAtUrl(storage: KeyValueStorage, url: string) {
  const session = await readSessionAtUrl(storage, url);
  return getQuestion(session, session.questionIndex);
}

/** The label of the right answer's button, or of its look-alike's. */
export function getAnswerLabel({ stripKey: { rhythmId } }, isCorrect: boolean) {
  return getRhythm(isCorrect ? rhythmId : getWrongAnswer(rhythmId)).name;
}

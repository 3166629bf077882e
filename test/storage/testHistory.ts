import {createSeededRandom} from '../../content/seededRandom';
import {createSampleRecords} from '../../dev/sampleHistory';
import type {SessionRecord, SessionRun} from '../../src/domain/session';
import {submitDrafts, type SessionPlan} from '../../src/domain/sessionEngine';
import {appendRecords, EMPTY_STATS} from '../../src/domain/stats';
import {readBackup} from '../../src/services/backup/readBackup';
import {serializeBackup} from '../../src/services/backup/serializeBackup';
import {ignoreProgress} from '../../src/services/storage/batches';
import {createLearnerRepository} from '../../src/services/storage/learnerRepository';
import type {LearnerRepository} from '../../src/services/storage/types';
import {buildQuestions, CORRECT_ENTRY} from '../builders/questions';
import {buildEngineContext, buildRun, setDraft} from '../builders/runs';
import {buildRecord} from '../builders/sessions';
import {bundledBank} from '../bundledQuestions';
import {createMemoryStorage, type MemoryStorage} from '../fakes/memoryStorage';

export const EXPORT_DATE = new Date('2027-01-10T12:00:00.000Z');

const QUESTIONS = buildQuestions(3);

export function createSample(attemptCount: number, seed = 1) {
  const random = createSeededRandom(seed);
  return createSampleRecords({
    questionBank: bundledBank,
    attemptCount,
    endDate: EXPORT_DATE,
    random,
  });
}

/** Sessions of one attempt each, one minute apart. */
export function buildShortRecords(
  sessionCount: number,
  localDate = '2026-12-01',
) {
  return listIndexes(sessionCount).map(index => {
    const answeredAt = new Date(
      Date.parse(localDate) + index * 60_000,
    ).toJSON();
    return buildRecord([{localDate, answeredAt, isCorrect: index % 3 > 0}]);
  });
}

/** A new run of three questions. */
export function startRun(overrides: Partial<SessionPlan> = {}) {
  return buildRun(QUESTIONS, overrides);
}

export function answerQuestion(run: SessionRun) {
  return submitDrafts(
    setDraft(run, CORRECT_ENTRY),
    buildEngineContext(QUESTIONS),
  );
}

export function toRecord({session, attempts}: SessionRecord): SessionRecord {
  return {session, attempts};
}

export function listIndexes(count: number) {
  return Array.from({length: count}, (_, index) => index);
}

export function listWrites({calls}: MemoryStorage) {
  return calls.filter(({method}) => !method.startsWith('get'));
}

/** `path` has the form `sessions.0.score`. */
export function replaceJsonValue(text: string, path: string, value: unknown) {
  const json = JSON.parse(text);
  const keys = path.split('.');
  const lastKey = keys.pop()!;
  keys.reduce((parent, key) => parent[key], json)[lastKey] = value;
  return JSON.stringify(json);
}

/** Decodes `content` as the file adapters do: invalid UTF-8 becomes U+FFFD. */
export function createPickedFile(content: string | Buffer) {
  const bytes = Buffer.from(content);
  return {byteCount: bytes.length, readText: async () => bytes.toString()};
}

export function readBackupContent(
  content: string | Buffer,
  onProgress = ignoreProgress,
) {
  return readBackup(createPickedFile(content), onProgress);
}

export async function exportBackup(repository: LearnerRepository) {
  return serializeBackup(
    await repository.readAllRecords(ignoreProgress),
    EXPORT_DATE,
  );
}

export async function openRepository(storage = createMemoryStorage()) {
  const repository = createLearnerRepository(storage.learnerData);
  return {storage, repository, snapshot: await repository.loadSnapshot()};
}

/** Opens a repository that holds `records`, with no call recorded yet. */
export async function openWithRecords(records: readonly SessionRecord[]) {
  const {storage, repository} = await openRepository();
  const snapshot = await repository.importRecords(records, ignoreProgress);
  storage.calls.length = 0;
  return {storage, repository, snapshot};
}

/**
 * Opens a copy of `storage`, and asserts that its pages and stats agree with
 * its attempts without a repair.
 */
export async function readConsistentHistory(storage: MemoryStorage) {
  const copy = createMemoryStorage(storage.dumpValues());
  const {repository, snapshot} = await openRepository(copy);
  const records = await repository.readAllRecords(ignoreProgress);
  const sessions = records.map(({session}) => session);
  expect(snapshot.stats).toEqual(appendRecords(EMPTY_STATS, records));
  expect(snapshot.recentSessions).toEqual(sessions.slice(-30).reverse());
  expect(await repository.readSessions(listIndexes(sessions.length))).toEqual(
    sessions,
  );
  expect(listWrites(copy)).toEqual([]);
  return {...snapshot, records};
}

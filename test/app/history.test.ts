import {fireEvent, screen} from '@testing-library/react-native';
import type {SessionRecord} from '../../src/domain/session';
import {serializeBackup} from '../../src/services/backup/serializeBackup';
import {getAttemptsKey} from '../../src/services/storage/learnerKeys';
import {listIds} from '../builders/questions';
import {buildRecord} from '../builders/sessions';
import {bundledBank} from '../bundledQuestions';
import {
  buildShortRecords,
  createPickedFile,
  openWithRecords,
} from '../storage/testHistory';
import {
  advanceTime,
  answerQuestion,
  pressElements,
  startSession,
} from './actions';
import {renderApp} from './renderApp';

const QUESTION = bundledBank.listQuestions('2022')[0]!;
const READ_FAULT = {kind: 'fail', method: 'getMany'} as const;

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 11, 9)}));

async function openHistory(
  records: readonly SessionRecord[],
  questionBank = bundledBank,
) {
  // A large import yields to a timer between batches.
  const [{storage}] = await Promise.all([
    openWithRecords(records),
    advanceTime(1000),
  ]);
  const services = await renderApp({storage, questionBank});
  await advanceTime();
  storage.calls.length = 0;
  await pressElements('tab-history');
  return services;
}

/** Jest lays nothing out, so the list renders only the first rows of its data. */
function listLoadedIds() {
  const [, ...sessions] = screen.getByTestId('history-list').props.data;
  return listIds(sessions);
}

function listIdsNewestFirst(records: readonly SessionRecord[]) {
  return records.map(({session}) => session.id).reverse();
}

async function scrollToEnd() {
  fireEvent(screen.getByTestId('history-list'), 'endReached');
  await advanceTime();
}

describe('session list', () => {
  it('does not list a session that was left without an attempt', async () => {
    await openHistory([]);
    await pressElements(
      'start-first-drill',
      'start-session',
      'leave-session',
      'dialog-confirm',
    );
    expect(screen.getByText('No sessions yet')).toBeOnTheScreen();
  });

  it('opens without a read, and loads older sessions on scroll', async () => {
    const records = buildShortRecords(150);
    const {storage} = await openHistory(records);
    expect(storage.calls).toEqual([]);
    expect(listLoadedIds()).toHaveLength(30);

    await scrollToEnd();
    expect(listLoadedIds()).toHaveLength(130);
    await scrollToEnd();
    expect(listLoadedIds()).toEqual(listIdsNewestFirst(records));
  });

  it('offers Retry when older sessions cannot be read', async () => {
    const {storage} = await openHistory(buildShortRecords(40));
    storage.injectFault(READ_FAULT);
    await scrollToEnd();
    expect(screen.getByTestId('sessions-read-error')).toBeOnTheScreen();
    expect(listLoadedIds()).toHaveLength(30);

    await pressElements('retry-read');
    expect(screen.queryByTestId('sessions-read-error')).toBeNull();
    expect(listLoadedIds()).toHaveLength(40);
  });

  it('keeps the loaded sessions when an answer adds one', async () => {
    const records = buildShortRecords(40);
    await openHistory(records);
    await scrollToEnd();
    await pressElements('tab-home');
    await startSession('standard');
    await answerQuestion();
    await pressElements('leave-session', 'dialog-confirm', 'tab-history');

    const [newId, ...olderIds] = listLoadedIds();
    expect(olderIds).toEqual(listIdsNewestFirst(records));
    expect(screen.getByTestId(`session-row-${newId}`)).toHaveTextContent(
      /Today, 9:00 AM · Left early1 \/ 1/,
    );
  });

  it('reloads after an import reorders the sessions, and empties on reset', async () => {
    const records = buildShortRecords(60);
    const {backupFiles} = await openHistory([
      ...records.slice(0, 5),
      ...records.slice(10),
    ]);
    await scrollToEnd();
    const text = serializeBackup(records.slice(5, 10), new Date());
    backupFiles.pickFile.mockResolvedValue(createPickedFile(text));
    await pressElements('tab-settings', 'import-backup');
    // Jest's Modal mock does not emit `onShow`.
    fireEvent(screen.getByTestId('backup-step'), 'show');
    for (const testId of ['dialog-confirm', 'dialog-cancel']) {
      await advanceTime(1000);
      await pressElements(testId);
    }
    await pressElements('tab-history');
    await scrollToEnd();
    expect(listLoadedIds()).toEqual(listIdsNewestFirst(records));

    await pressElements(
      'tab-settings',
      'reset-history',
      'dialog-confirm',
      'tab-history',
    );
    expect(screen.getByTestId('history-empty')).toBeOnTheScreen();
  });
});

it('lists a session that spans midnight under both days, with Retry after a failed read', async () => {
  const record = buildRecord([
    {localDate: '2027-01-08'},
    {localDate: '2027-01-09'},
  ]);
  const rowId = `day-session-${record.session.id}`;
  const {storage} = await openHistory([record]);
  await pressElements('study-calendar-day-2027-01-08');
  expect(screen.getByTestId(rowId)).toBeOnTheScreen();

  storage.injectFault(READ_FAULT);
  await pressElements('study-calendar-day-2027-01-09');
  expect(screen.queryByTestId(rowId)).toBeNull();
  await pressElements('retry-read');
  expect(screen.getByTestId(rowId)).toBeOnTheScreen();
});

it('shows the Time Attack best of each level, or a dash', async () => {
  await openHistory([
    buildRecord([{pointsEarned: 160}], {mode: 'timeAttack', level: '3'}),
    buildRecord([{pointsEarned: 120}], {mode: 'timeAttack', level: 'both'}),
  ]);
  expect(screen.getByTestId('history-best-3')).toHaveTextContent('160');
  expect(screen.getByTestId('history-best-2')).toHaveTextContent('—');
  expect(screen.getByTestId('history-best-both')).toHaveTextContent('120');
});

describe('session detail', () => {
  const record = buildRecord([{isCorrect: true}, {isCorrect: false}]);
  const rowId = `session-row-${record.session.id}`;

  it('shows a loading indicator, and Retry when the read fails', async () => {
    const {storage} = await openHistory([record]);
    storage.injectFault(READ_FAULT);
    fireEvent.press(screen.getByTestId(rowId));
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
    await advanceTime();
    expect(screen.getByTestId('attempts-read-error')).toBeOnTheScreen();

    await pressElements('retry-read');
    expect(screen.getAllByTestId(/^attempt-row-/)).toHaveLength(2);
  });

  it('reports damaged attempts, with the stored result', async () => {
    const {storage} = await openHistory([record]);
    await storage.learnerData.setMany({
      [getAttemptsKey(record.session.id)]: '{',
    });
    await pressElements(rowId);
    expect(screen.getByTestId('attempts-damaged')).toHaveTextContent(
      /1 \/ 2 correct/,
    );
  });

  it.each([
    ['removed', undefined],
    ['changed', {...QUESTION, version: QUESTION.version + 1}],
  ])(
    'shows the stored answer to a question since %s',
    async (status, question) => {
      const {id: questionId, version: questionVersion} = QUESTION;
      const missRecord = buildRecord([
        {questionId, questionVersion, isCorrect: false},
      ]);
      await openHistory([missRecord], {
        ...bundledBank,
        findQuestion: () => question,
      });
      await pressElements(`session-row-${missRecord.session.id}`);
      expect(screen.getByTestId('attempt-row-0')).toHaveTextContent(
        /since changed or removed/,
      );

      await pressElements('attempt-row-0');
      expect(screen.getByTestId('mistake-reversed')).toBeOnTheScreen();
      expect(screen.getByTestId('question-unavailable')).toHaveTextContent(
        new RegExp(`since been ${status}.*売上.*50,000.*現金.*50,000`),
      );
    },
  );
});

import {screen} from '@testing-library/react-native';
import {bundledContent} from '../../src/services/bundledContent';
import {createQuestionBank} from '../../src/services/questionBank';
import {bundledBank} from '../bundledQuestions';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {answerQuestion, pressElements, startSession} from './actions';
import {renderApp, restartApp} from './renderApp';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 9)}));

it('keeps the board after a failed write, and a second Submit records one attempt', async () => {
  const services = await renderApp();
  await startSession('standard');
  services.storage.injectFault({kind: 'fail', method: 'setMany'});

  await answerQuestion();
  expect(screen.getByTestId('notice')).toHaveTextContent(/Could not save/);
  expect(screen.getByTestId('drill-progress')).toHaveTextContent('1 / 10');

  await pressElements('submit-answer');
  expect(screen.getByTestId('result-correct')).toBeVisible();
  expect(screen.queryByTestId('notice')).toBeNull();
  await restartApp(services);
  expect(screen.getByTestId('today-attempt-count')).toHaveTextContent('1');
});

it('offers Retry after a failed read at launch, and writes nothing', async () => {
  const storage = createMemoryStorage();
  storage.injectFault({kind: 'fail', databaseName: 'learnerData'});
  await renderApp({storage});
  expect(screen.getByTestId('error-storage')).toBeVisible();
  expect(storage.calls.filter(({method}) => method !== 'getMany')).toEqual([]);

  await pressElements('retry-launch');
  expect(screen.getByTestId('mode-standard')).toBeVisible();
});

describe('the error boundary', () => {
  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('names the id and the field of an invalid question at launch', async () => {
    const questions = bundledBank
      .listQuestions('2022')
      .map(question =>
        question.id === 'merchandise-cash-sale'
          ? {...question, explanation: ''}
          : question,
      );
    await renderApp({
      questionBank: createQuestionBank({...bundledContent, questions}),
    });

    expect(screen.getByTestId('error-content')).toHaveTextContent(
      /merchandise-cash-sale.*explanation/,
    );
  });

  it('reports invalid questions while a session is stored, and keeps the session', async () => {
    const {storage} = await renderApp();
    await startSession('standard');
    await restartApp({
      storage,
      questionBank: createQuestionBank({...bundledContent, questions: []}),
    });
    expect(screen.getByTestId('error-content')).toBeVisible();

    await restartApp({storage});
    expect(screen.getByTestId('resume-session')).toBeVisible();
  });

  it('reports invalid variants on first use', async () => {
    await renderApp({
      questionBank: createQuestionBank({...bundledContent, variants: {}}),
    });
    await startSession('standard');

    expect(screen.getByTestId('error-content')).toHaveTextContent(/variants/);
  });

  it('recovers from a rendering error on Retry', async () => {
    const listTopics = jest.fn(bundledBank.listTopics);
    await renderApp({questionBank: {...bundledBank, listTopics}});
    listTopics.mockImplementation(() => {
      throw new Error('listTopics failed');
    });
    await pressElements('mode-standard');
    expect(screen.getByTestId('error-crash')).toHaveTextContent(
      /listTopics failed/,
    );

    listTopics.mockImplementation(bundledBank.listTopics);
    await pressElements('retry-launch', 'mode-standard');
    expect(screen.getByTestId('start-session')).toBeEnabled();
  });
});

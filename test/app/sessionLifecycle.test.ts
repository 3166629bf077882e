import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {bundledBank} from '../bundledQuestions';
import {
  advanceTime,
  answerQuestion,
  enterLines,
  pressElements,
  readQuestion,
  setAppState,
  startSession,
} from './actions';
import {renderApp, restartApp} from './renderApp';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 9)}));

describe('leaving', () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const LEAVE_ACTIONS = {
    header: () => fireEvent.press(screen.getByTestId('leave-session')),
    'back button': () => act(() => addBackListener.mock.lastCall![1]()),
    swipe: () =>
      fireEvent(screen.getByTestId('leave-session'), 'nativeDismissCancelled', {
        nativeEvent: {dismissCount: 1},
      }),
  };

  it.each(Object.entries(LEAVE_ACTIONS))(
    'by the %s asks first, and keeps the attempts',
    async (_name, requestLeave) => {
      await renderApp();
      await startSession('standard');
      requestLeave();
      await pressElements('dialog-cancel');
      await answerQuestion();

      requestLeave();
      await pressElements('dialog-confirm');

      expect(screen.getByTestId('today-attempt-count')).toHaveTextContent('1');
      expect(screen.queryByTestId('resume-session')).toBeNull();
    },
  );
});

describe('after the process is killed', () => {
  it('resumes an untimed session at its question, with its draft', async () => {
    const services = await renderApp();
    await startSession('standard');
    await answerQuestion();
    await pressElements('next-question');
    await enterLines(readQuestion().correctLines);
    await setAppState('background');

    await restartApp(services);
    await pressElements('resume-session');

    expect(screen.getByTestId('drill-progress')).toHaveTextContent('2 / 10');
    await pressElements('submit-answer');
    expect(screen.getByTestId('result-correct')).toBeVisible();
  });

  it('has charged a mock for its idle time', async () => {
    const services = await renderApp();
    await startSession('mockExam');
    await advanceTime(60_000);

    await restartApp(services);
    await pressElements('resume-session');

    expect(screen.getByTestId('countdown')).toHaveTextContent(/^14:0\d$/);
  });

  it('abandons the stored session when another starts', async () => {
    const services = await renderApp();
    await startSession('standard');
    await answerQuestion();
    await restartApp(services);

    await startSession('timeAttack');
    await pressElements('leave-session', 'dialog-confirm');

    expect(screen.queryByTestId('resume-session')).toBeNull();
    expect(screen.getByTestId('today-attempt-count')).toHaveTextContent('1');
  });

  it('asks before another session discards the entries of a mock', async () => {
    const services = await renderApp();
    await startSession('mockExam');
    await pressElements(`account-card-${readQuestion().accountChoices[0]}`);
    await restartApp(services);

    await startSession('standard');
    await pressElements('dialog-cancel', 'navigate-back', 'resume-session');

    expect(screen.getByTestId('use-count')).toHaveTextContent('1');
  });

  it('has completed a session whose last answer was written', async () => {
    const services = await renderApp();
    await pressElements(
      'level-2',
      'mode-timeAttack',
      'topics-none',
      'topic-bank-reconciliation',
      'start-session',
    );
    await answerQuestion();

    await restartApp(services);

    expect(screen.getByTestId('best-score')).toHaveTextContent('200');
  });

  it('does not resume a session whose next question an update has changed', async () => {
    const services = await renderApp();
    await startSession('standard');
    await answerQuestion();

    await restartApp({
      ...services,
      questionBank: {
        ...bundledBank,
        findQuestion: id => ({...bundledBank.findQuestion(id)!, version: 99}),
      },
    });

    expect(screen.queryByTestId('resume-session')).toBeNull();
    expect(screen.getByTestId('today-attempt-count')).toHaveTextContent('1');
  });
});

it('retries every missed question, even more than ten', async () => {
  await renderApp();
  await startSession('mockExam');
  await pressElements('submit-exam', 'dialog-confirm');
  expect(screen.getByTestId('mistake-breakdown')).toHaveTextContent(
    /Incomplete combination15 questions/,
  );

  await pressElements('retry-missed');

  expect(screen.getByRole('heading', {name: 'Standard Drill'})).toBeVisible();
  expect(screen.getByTestId('drill-progress')).toHaveTextContent('1 / 15');
});

it("starts today's count again after local midnight", async () => {
  await renderApp();
  await startSession('standard');
  await answerQuestion();
  await pressElements('leave-session', 'dialog-confirm');

  await setAppState('background');
  jest.setSystemTime(new Date(2027, 0, 8, 0, 1));
  await setAppState('active');

  expect(screen.getByTestId('today-attempt-count')).toHaveTextContent('0');
  expect(screen.getByTestId('overall-accuracy')).toHaveTextContent('100%');
});

it.each([
  ['timeAttack', '20', '19'],
  ['mockExam', '15:00', '14:59'],
])(
  'holds the %s clock when the app enters the background during the first write',
  async (mode, expectedStartTime, expectedNextTime) => {
    await renderApp();
    await pressElements(`mode-${mode}`);
    fireEvent.press(screen.getByTestId('start-session'));
    await setAppState('background');
    await advanceTime(30_000);
    await setAppState('active');
    const countdown = screen.getByTestId('countdown');
    expect(countdown).toHaveTextContent(expectedStartTime);
    await advanceTime(1000);
    expect(countdown).toHaveTextContent(expectedNextTime);
  },
);

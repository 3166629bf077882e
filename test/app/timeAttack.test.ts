import {act, fireEvent, screen} from '@testing-library/react-native';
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

let services: Awaited<ReturnType<typeof renderApp>>;

beforeEach(async () => {
  jest.useFakeTimers({now: new Date(2027, 0, 7, 9)});
  services = await renderApp();
});

function expectText(testId: string, text: string | RegExp) {
  expect(screen.getByTestId(testId)).toHaveTextContent(text);
}

it('says how many questions a small filter serves', async () => {
  const {length} = bundledBank
    .listQuestions('2022')
    .filter(({topic}) => topic === 'loans');
  await pressElements('mode-timeAttack', 'topics-none', 'topic-loans');
  expectText('planned-count', `${length} questions in this session`);

  await pressElements('start-session');
  expectText('drill-progress', `1 / ${length}`);
});

describe('during a session', () => {
  beforeEach(() => startSession('timeAttack'));

  it('grades a correct board at the timeout as correct, with no points and no combo', async () => {
    await answerQuestion();
    await pressElements('next-question');
    await enterLines(readQuestion().correctLines);
    await advanceTime(20_000);

    expectText('result-correct', 'Correct');
    expectText('timed-out', /earns no points/);
    expectText('points-earned', '+0 pts');
    expectText('feedback-combo', 'Combo 0');
  });

  it('restarts the question with an empty board after the background', async () => {
    const question = readQuestion();
    await enterLines(question.correctLines);
    await advanceTime(15_000);
    await setAppState('background');
    await advanceTime(60_000);
    await setAppState('active');

    expectText('countdown', '20');
    expect(readQuestion()).toBe(question);
    expect(screen.queryAllByTestId('use-count')).toEqual([]);
    await answerQuestion();
    expectText('points-earned', '+200 pts');
  });

  it('restarts nothing when the app is only inactive', async () => {
    await pressElements(`account-card-${readQuestion().accountChoices[0]}`);
    await setAppState('inactive');
    await advanceTime(5_000);
    await setAppState('active');

    expectText('countdown', '15');
    expectText('use-count', '1');
  });

  it('runs the clock under the leave dialog, and not on Result Feedback', async () => {
    await pressElements('leave-session');
    await advanceTime(20_000);
    expect(screen.getByTestId('timed-out')).toBeVisible();
    expect(
      screen.queryByTestId('dialog-confirm', {includeHiddenElements: true}),
    ).toBeNull();

    await advanceTime(60_000);
    await pressElements('next-question');
    expectText('countdown', '20');
    expectText('drill-progress', '2 / 15');
  });

  it('records one attempt when Submit and the timeout coincide', async () => {
    await enterLines(readQuestion().correctLines);
    await advanceTime(19_999);
    fireEvent.press(screen.getByTestId('submit-answer'));
    act(() => jest.advanceTimersByTime(1));
    await advanceTime();
    expectText('points-earned', '+105 pts');

    await restartApp(services);
    expectText('today-attempt-count', '1');
  });

  it('submits an unbalanced entry without a warning', async () => {
    const {accountChoices, amountChoices} = readQuestion();
    await enterLines([
      {side: 'debit', account: accountChoices[0]!, amount: amountChoices[0]!},
      {side: 'credit', account: accountChoices[1]!, amount: amountChoices[1]!},
    ]);
    await pressElements('submit-answer');

    expectText('mistake-incomplete', 'Incomplete combination');
  });

  it('lets an empty board be submitted again when the write at the timeout failed', async () => {
    services.storage.injectFault({kind: 'fail', method: 'setMany'});
    await advanceTime(20_000);
    expectText('notice', /Could not save/);

    await pressElements('submit-answer');
    expect(screen.getByTestId('timed-out')).toBeVisible();
  });

  it('is abandoned, with no best, after the process is killed', async () => {
    await answerQuestion();
    await restartApp(services);

    expect(screen.queryByTestId('resume-session')).toBeNull();
    expectText('best-score', '—');
    expectText('today-attempt-count', '1');
  });
});

it('submits at a deadline that floating-point subtraction would miss', async () => {
  // (timeMs + 20_000) - timeMs is slightly below 20_000.
  let timeMs = 20_000.2;
  services.clock.getMonotonicTime = () => timeMs;
  await startSession('timeAttack');
  timeMs += 20_000;
  await advanceTime(20_000);
  expect(screen.getByTestId('timed-out')).toBeVisible();
});

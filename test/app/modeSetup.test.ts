import {screen} from '@testing-library/react-native';
import {answerQuestion, pressElements, readQuestion} from './actions';
import {renderApp} from './renderApp';

beforeEach(async () => {
  jest.useFakeTimers({now: new Date(2027, 0, 7, 9)});
  await renderApp();
});

it('selects every topic of the level at first, and needs at least one', async () => {
  await pressElements('level-2', 'mode-standard');
  expect(screen.getAllByRole('checkbox', {checked: true})).toHaveLength(13);

  await pressElements('topics-none');
  expect(screen.getByTestId('start-session')).toBeDisabled();
  expect(screen.getByText('Choose at least one topic')).toBeVisible();

  await pressElements('topics-all');
  expect(screen.getByText('10 questions in this session')).toBeVisible();

  await pressElements('topics-none', 'topic-leases', 'start-session');
  expect(readQuestion().topic).toBe('leases');
  expect(screen.getByTestId('drill-progress')).toHaveTextContent('1 / 3');
});

it('counts the questions that qualify for Weakness Review under the filters', async () => {
  await pressElements(
    'mode-standard',
    'topics-none',
    'topic-loans',
    'start-session',
  );
  for (const isCorrect of [false, false, true]) {
    await answerQuestion(isCorrect);
    await pressElements('next-question');
  }
  await pressElements('retry-missed');
  await answerQuestion();
  await pressElements('leave-session', 'dialog-confirm', 'mode-weakness');
  expect(screen.getByTestId('qualifying-count')).toHaveTextContent('2');
  expect(screen.getByTestId('last-missed-count')).toHaveTextContent('1');

  await pressElements('topic-loans');
  expect(screen.getByTestId('start-session')).toBeDisabled();

  await pressElements('navigate-back', 'level-2', 'mode-weakness');
  expect(screen.getByTestId('qualifying-count')).toHaveTextContent('0');
});

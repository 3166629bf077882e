import {screen} from '@testing-library/react-native';
import {answerQuestion, pressElements, startSession} from './actions';
import {renderApp, restartApp} from './renderApp';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 9)}));

it('counts a finished drill on Home after a restart', async () => {
  const services = await renderApp();
  await startSession('standard');
  for (let index = 0; index < 10; index++) {
    await answerQuestion(index < 7);
    await pressElements('next-question');
  }
  expect(screen.getByTestId('summary-correct-count')).toHaveTextContent(
    '7 / 10',
  );

  await restartApp(services);

  expect(screen.getByTestId('today-attempt-count')).toHaveTextContent('10');
  expect(screen.getByTestId('overall-accuracy')).toHaveTextContent('70%');
});

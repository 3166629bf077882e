import {screen} from '@testing-library/react-native';
import {pressElements} from './actions';
import {renderApp} from './renderApp';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 9)}));

it('keeps the dialog and its selection when the write fails', async () => {
  const {storage} = await renderApp();
  await pressElements('exam-date', 'exam-calendar-day-2027-01-17');
  storage.injectFault({kind: 'fail', method: 'setMany'});
  await pressElements('dialog-confirm');
  expect(screen.getByTestId('exam-date-error')).toBeOnTheScreen();
  expect(screen.queryByTestId('exam-countdown')).toBeNull();

  await pressElements('dialog-confirm');
  expect(screen.getByTestId('exam-countdown')).toHaveTextContent(
    '10 days left',
  );
});

import {screen} from '@testing-library/react-native';
import {dependencies, version} from '../../package.json';
import {entries, texts} from '../../src/assets/licenses.json';
import {openRepository} from '../storage/testHistory';
import {answerQuestion, pressElements, startSession} from './actions';
import {renderApp, restartApp} from './renderApp';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 9)}));

const CHANGED_OPTION_IDS = ['theme-dark', 'edition-2027', 'daily-quota-5'];
const DEFAULT_OPTION_IDS = ['theme-system', 'edition-auto', 'daily-quota-10'];

function expectPreferences(expectedOptionIds: string[], isSoundOn: boolean) {
  expect(
    screen
      .getAllByRole('radio', {checked: true})
      .map(({props}) => props.testID),
  ).toEqual(expectedOptionIds);
  expect(screen.getByRole('switch', {checked: isSoundOn})).toBeOnTheScreen();
}

async function renderWithChanges() {
  const services = await renderApp();
  await startSession('standard');
  await answerQuestion();
  await restartApp(services);
  await pressElements('tab-settings', 'sound-toggle', ...CHANGED_OPTION_IDS);
  return services;
}

it('keeps every preference after a restart', async () => {
  await restartApp(await renderWithChanges());
  await pressElements('tab-settings');

  expectPreferences(CHANGED_OPTION_IDS, false);
});

it('keeps the previous preference when the write fails', async () => {
  const {storage} = await renderApp();
  await pressElements('tab-settings');
  storage.injectFault({kind: 'fail'});

  await pressElements('theme-dark');

  expect(screen.getByTestId('notice')).toHaveTextContent(/Could not save/);
  expectPreferences(DEFAULT_OPTION_IDS, true);
});

it('sizes the daily review by the unseen quota', async () => {
  await renderApp();
  await pressElements('tab-settings', 'daily-quota-15', 'tab-home');

  await startSession('dailyReview');

  expect(screen.getByTestId('drill-progress')).toHaveTextContent('1 / 15');
});

it.each([
  ['2027-03-31', null, /“Exam by March 2027” from today’s date/, false],
  ['2027-04-01', null, /“From April 2027” from today’s date/, false],
  ['2027-04-01', '2027-02-28', /“From April 2027” from today’s date/, false],
  ['2027-01-07', '2027-06-13', /“From April 2027” .+ Jun 13, 2027/, true],
])(
  'explains the automatic edition and the pace on %s with exam date %s',
  async (today, examDate, expectedDetail, isPacedByDate) => {
    jest.setSystemTime(new Date(`${today}T09:00`));
    const {storage, repository} = await openRepository();
    await repository.updateSettings({examDate, edition: '2022'});

    await renderApp({storage});
    await pressElements('tab-settings');

    expect(screen.getByTestId('edition-auto')).toHaveTextContent(
      expectedDetail,
    );
    expect(screen.queryByText(/sets the pace/) !== null).toBe(isPacedByDate);
    expect(screen.queryByTestId('daily-quota-10') === null).toBe(isPacedByDate);
  },
);

describe('reset', () => {
  it('deletes history, the active session and preferences after confirmation', async () => {
    const {storage} = await renderWithChanges();
    const {adState} = storage.dumpValues();

    await pressElements('reset-history');
    expect(screen.getByText(/return to their defaults/)).toBeOnTheScreen();
    expect(screen.getByText(/Ad removal .+ kept/)).toBeOnTheScreen();
    await pressElements('dialog-confirm');

    expect(storage.dumpValues()).toEqual({adState, learnerData: {}});
    expectPreferences(DEFAULT_OPTION_IDS, true);
    await pressElements('tab-home');
    expect(screen.getByTestId('today-attempt-count')).toHaveTextContent('0');
  });

  it('changes nothing when it is cancelled or fails', async () => {
    const {storage} = await renderWithChanges();
    const expectedValues = storage.dumpValues();

    await pressElements('reset-history', 'dialog-cancel');
    storage.injectFault({kind: 'fail', method: 'clear'});
    await pressElements('reset-history', 'dialog-confirm');

    expect(screen.getByTestId('notice')).toHaveTextContent(/Could not save/);
    expect(storage.dumpValues()).toEqual(expectedValues);
    expectPreferences(CHANGED_OPTION_IDS, false);
  });
});

it('shows the disclaimer and the version of package.json', async () => {
  await renderApp();
  await pressElements('tab-settings');

  expect(screen.getByTestId('disclaimer')).toHaveTextContent(
    /not affiliated.+official sources.+AI model.+accountant.+工業簿記/,
  );
  expect(screen.getByText(version)).toBeOnTheScreen();
});

it('has a license text for every direct dependency', () => {
  const names = entries
    .filter(({textIndex}) => texts[textIndex])
    .map(({name}) => name);

  expect(names).toEqual(expect.arrayContaining(Object.keys(dependencies)));
  expect(texts.join()).not.toMatch(/node_modules\/|\w@\w+\.\w|<year>/);
});

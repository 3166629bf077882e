import {act, screen} from '@testing-library/react-native';
import {createFakeAdBanner} from '../../dev/fakes/fakeAdBanner';
import {adBanner as releaseAdBanner} from '../../src/services/native/adBanner';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {
  advanceTime,
  answerQuestion,
  pressElements,
  startSession,
} from './actions';
import {renderApp, restartApp} from './renderApp';

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 9)}));

it.each([
  ['granted', 'load:tracking', /Allowed/],
  ['denied', 'load:nonTracking', /Denied/],
] as const)(
  'requests consent once, before the first load, and keeps %s through a reset and a restart',
  async (consent, expectedLoad, expectedStatus) => {
    const services = await renderApp({adBanner: createFakeAdBanner({consent})});
    await pressElements('tab-settings', 'reset-history', 'dialog-confirm');

    await restartApp(services);
    await pressElements('tab-settings');

    expect(services.adBanner.calls).toEqual([
      'requestConsent',
      expectedLoad,
      expectedLoad,
    ]);
    expect(screen.getByTestId('tracking-status')).toHaveTextContent(
      expectedStatus,
    );
    expect(screen.getByTestId('ad-banner')).toBeOnTheScreen();
  },
);

it('loads without tracking when the consent cannot be stored', async () => {
  const storage = createMemoryStorage();
  storage.injectFault({
    kind: 'fail',
    databaseName: 'adState',
    method: 'setMany',
  });

  const {adBanner} = await renderApp({storage});
  await advanceTime();

  expect(adBanner.calls).toEqual(['requestConsent', 'load:nonTracking']);
  expect(screen.getByTestId('notice')).toHaveTextContent(/Could not save/);
});

it('retries a rejected consent request on a tab, never during a session', async () => {
  const adBanner = createFakeAdBanner();
  jest
    .spyOn(adBanner, 'requestConsent')
    .mockRejectedValueOnce(new Error('Injected provider error'));
  await renderApp({adBanner});

  await startSession('standard');
  await answerQuestion();
  await pressElements('next-question');
  expect(adBanner.calls).toEqual([]);

  await pressElements('leave-session', 'dialog-confirm');
  expect(adBanner.calls).toEqual(['requestConsent', 'load:tracking']);
});

it('gives each pending load its own 10-second timeout before a retry', async () => {
  const adBanner = createFakeAdBanner({outcome: 'pending'});
  const loadSpy = jest.spyOn(adBanner, 'load');
  await renderApp({adBanner});
  await advanceTime(5000);
  act(() => adBanner.emitEvent('failed'));
  await pressElements('tab-settings');
  expect(loadSpy).toHaveBeenCalledTimes(2);

  await advanceTime(9999);
  await pressElements('tab-home');
  expect(loadSpy).toHaveBeenCalledTimes(2);

  await advanceTime(1);
  await pressElements('tab-settings');
  expect(loadSpy).toHaveBeenCalledTimes(3);
  expect(screen.queryByTestId('ad-banner')).toBeNull();
});

it('makes no ad request until the entitlement has been read', async () => {
  const storage = createMemoryStorage();
  storage.injectFault({kind: 'fail', databaseName: 'adState'});

  const {adBanner} = await renderApp({storage});
  await advanceTime(60_000);

  expect(screen.queryByTestId('mode-standard')).toBeNull();
  expect(adBanner.calls).toEqual([]);
});

it('requests neither consent nor an ad once ads are removed', async () => {
  const services = await renderApp({adBanner: releaseAdBanner});
  await pressElements('tab-settings', 'buy-ad-removal');

  const adBanner = createFakeAdBanner();
  await restartApp({storage: services.storage, adBanner});
  await pressElements('tab-settings');

  expect(adBanner.calls).toEqual([]);
  expect(screen.getByTestId('tracking-status')).toHaveTextContent(/Not asked/);
});

it('loads no ad when a purchase completes while the consent prompt is open', async () => {
  const adBanner = createFakeAdBanner();
  jest
    .spyOn(adBanner, 'requestConsent')
    .mockReturnValue(
      new Promise(resolve => setTimeout(() => resolve('granted'), 5000)),
    );
  await renderApp({adBanner});

  await pressElements('tab-settings', 'buy-ad-removal');
  await advanceTime(5000);

  expect(screen.getByTestId('tracking-status')).toHaveTextContent(/Allowed/);
  expect(adBanner.calls).toEqual([]);
});

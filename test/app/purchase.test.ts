import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createFakeBilling,
  type BILLING_OUTCOMES,
} from '../../dev/fakes/fakeBilling';
import {AD_REMOVAL_PRODUCT_ID} from '../../src/domain/adState';
import {billing as releaseBilling} from '../../src/services/native/billing';
import type {Billing} from '../../src/services/types';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {advanceTime, pressElements} from './actions';
import {renderApp, restartApp} from './renderApp';

const UNAVAILABLE_MESSAGE = /Store unavailable, try later/;

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 7, 9)}));

function createBilling(outcome: (typeof BILLING_OUTCOMES)[number]) {
  return createFakeBilling(createMemoryStorage().adState, outcome);
}

async function openSettings(billing: Billing = createBilling('success')) {
  const services = await renderApp({billing});
  await pressElements('tab-settings');
  return services;
}

function expectAdsRemoved(areAdsRemoved: boolean) {
  expect({
    hasBanner: screen.queryByTestId('ad-banner') !== null,
    hasPurchaseRow: screen.queryByTestId('buy-ad-removal') !== null,
    hasRemovedLabel: screen.queryByText('Ads removed') !== null,
  }).toEqual({
    hasBanner: !areAdsRemoved,
    hasPurchaseRow: !areAdsRemoved,
    hasRemovedLabel: areAdsRemoved,
  });
}

function expectNotice(expectedMessage: RegExp) {
  expect(screen.getByTestId('notice')).toHaveTextContent(expectedMessage);
}

it('removes ads on success, and keeps the entitlement through a reset and a restart', async () => {
  const services = await openSettings();
  expect(screen.getByTestId('buy-ad-removal')).toHaveTextContent(/¥480/);
  expectAdsRemoved(false);

  await pressElements('buy-ad-removal');
  expectAdsRemoved(true);

  await pressElements('reset-history', 'dialog-confirm');
  await restartApp(services);
  await pressElements('tab-settings');
  expectAdsRemoved(true);
});

it('changes nothing when the purchase is cancelled', async () => {
  const {storage} = await openSettings(createBilling('cancelled'));
  const expectedValues = storage.dumpValues();

  await pressElements('buy-ad-removal');

  expectAdsRemoved(false);
  expect(screen.queryByTestId('notice')).toBeNull();
  expect(screen.getByTestId('buy-ad-removal')).toBeEnabled();
  expect(storage.dumpValues()).toEqual(expectedValues);
});

const rejectRequest = () => Promise.reject(new Error('Injected store error'));

it.each([
  ['an unavailable store', createBilling('unavailable')],
  ['the release adapter', releaseBilling],
  [
    'an adapter that rejects',
    {getPrice: rejectRequest, buy: rejectRequest, restore: rejectRequest},
  ],
])(
  'shows a dash and the unavailable notice with %s',
  async (_name, billing) => {
    await openSettings(billing);
    expect(screen.getByTestId('buy-ad-removal')).toHaveTextContent(/—/);

    for (const testId of ['buy-ad-removal', 'restore-purchase']) {
      expect(screen.queryByTestId('notice')).toBeNull();
      await pressElements(testId);
      expectNotice(UNAVAILABLE_MESSAGE);
      expectAdsRemoved(false);
      await advanceTime(5000);
    }
  },
);

it('times out after 10 seconds and still grants a late success', async () => {
  const billing = createBilling('pending');
  await openSettings(billing);
  await pressElements('buy-ad-removal');

  await advanceTime(9999);
  expect(screen.queryByTestId('notice')).toBeNull();
  await advanceTime(1);
  expectNotice(UNAVAILABLE_MESSAGE);
  expect(screen.getByTestId('buy-ad-removal')).toBeEnabled();

  billing.settleRequests('success');
  await advanceTime();
  expectAdsRemoved(true);
});

it('sends one request for a double tap, and disables both rows meanwhile', async () => {
  const billing = createBilling('pending');
  const buySpy = jest.spyOn(billing, 'buy');
  await openSettings(billing);

  act(() => {
    fireEvent.press(screen.getByTestId('buy-ad-removal'));
    fireEvent.press(screen.getByTestId('buy-ad-removal'));
  });

  expect(buySpy.mock.calls).toEqual([[AD_REMOVAL_PRODUCT_ID]]);
  expect(screen.getByTestId('buy-ad-removal')).toBeBusy();
  expect(screen.getByTestId('buy-ad-removal')).toBeDisabled();
  expect(screen.getByTestId('restore-purchase')).toBeDisabled();
});

it('fetches the price again on refocus only after a failure', async () => {
  const billing = createBilling('success');
  const priceSpy = jest.spyOn(billing, 'getPrice').mockResolvedValueOnce(null);
  await openSettings(billing);
  expect(screen.getByTestId('buy-ad-removal')).toHaveTextContent(/—/);

  await pressElements('tab-home', 'tab-settings', 'tab-home', 'tab-settings');

  expect(screen.getByTestId('buy-ad-removal')).toHaveTextContent(/¥480/);
  expect(priceSpy).toHaveBeenCalledTimes(2);
});

it('restores on a new installation only what the store account owns', async () => {
  const {billing} = await openSettings();
  await pressElements('restore-purchase');
  expectNotice(/No purchase was restored/);
  expectAdsRemoved(false);
  await pressElements('buy-ad-removal');

  await restartApp({billing});
  await pressElements('tab-settings');
  expectAdsRemoved(false);
  await pressElements('restore-purchase');

  expectAdsRemoved(true);
});

it.each(['cancelled', 'unavailable', 'pending'] as const)(
  'keeps the cached entitlement when a restore is %s',
  async outcome => {
    const {storage} = await openSettings();
    await pressElements('buy-ad-removal');
    const expectedValues = storage.dumpValues();

    await restartApp({storage, billing: createBilling(outcome)});
    await pressElements('tab-settings', 'restore-purchase');
    await advanceTime(10_000);

    expectAdsRemoved(true);
    expect(storage.dumpValues()).toEqual(expectedValues);
  },
);

it('recovers through Restore when the entitlement write fails', async () => {
  const {storage} = await openSettings();
  storage.injectFault({kind: 'fail', method: 'setMany'});

  await pressElements('buy-ad-removal');
  expectNotice(/Try Restore purchase/);
  expectAdsRemoved(false);

  await pressElements('restore-purchase');
  expectAdsRemoved(true);
});

import {createMemoryStorage} from '../../../test/fakes/memoryStorage';
import {AD_REMOVAL_PRODUCT_ID} from '../../domain/adState';
import {createAdStateRepository} from './adStateRepository';

const AD_STATE = {
  entitlement: {
    adsRemoved: true,
    productId: AD_REMOVAL_PRODUCT_ID,
    purchasedAt: '2027-01-10T03:00:00.000Z',
    lastVerifiedAt: '2027-01-10T03:00:00.000Z',
  },
  trackingStatus: 'denied',
} as const;

async function saveAdState(storage = createMemoryStorage()) {
  const repository = createAdStateRepository(storage.adState);
  await repository.saveEntitlement(AD_STATE.entitlement);
  await repository.saveTrackingStatus(AD_STATE.trackingStatus);
  return {storage, repository};
}

it('rejects a failed read, and loads the saved state on the next call', async () => {
  const {storage, repository} = await saveAdState();
  storage.injectFault({kind: 'fail'});
  await expect(repository.loadAdState()).rejects.toThrow('Injected fault');
  expect(await repository.loadAdState()).toEqual(AD_STATE);
});

describe.each([
  ['v1:entitlement', {entitlement: null}],
  ['v1:trackingStatus', {trackingStatus: 'notAsked'}],
])('%s', (key, defaults) => {
  it.each([
    ['unparsable', '{"adsRem'],
    ['schema-invalid', '{"adsRemoved":1}'],
    ['missing', undefined],
  ])('loses nothing else when it is %s', async (_, text) => {
    const {storage, repository} = await saveAdState();
    await (text
      ? storage.adState.setMany({[key]: text})
      : storage.adState.removeMany([key]));
    expect(await repository.loadAdState()).toEqual({...AD_STATE, ...defaults});

    await saveAdState(storage);
    expect(await repository.loadAdState()).toEqual(AD_STATE);
    expect(storage.dumpValues().adState[`corrupt:${key}:0`]).toBe(text);
  });

  it('keeps an earlier copy when it is damaged again', async () => {
    const storage = createMemoryStorage();
    for (const text of ['first', 'second']) {
      await storage.adState.setMany({[key]: text});
      await saveAdState(storage);
    }
    expect(storage.dumpValues().adState).toMatchObject({
      [`corrupt:${key}:0`]: 'first',
      [`corrupt:${key}:1`]: 'second',
    });
  });
});

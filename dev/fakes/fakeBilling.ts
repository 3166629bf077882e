import type {
  Billing,
  KeyValueDatabase,
  PurchaseResult,
} from '../../src/services/types';

export const BILLING_OUTCOMES = [
  'success',
  'cancelled',
  'unavailable',
  'pending',
] as const;

const OWNED_PRODUCT_KEY = 'ownedProduct';

export interface FakeBilling extends Billing {
  /** Answers every request that the `pending` outcome is holding, and all later ones. */
  settleRequests(result: PurchaseResult): void;
}

/** `storeAccount` stands for the store's own record of what the learner owns. */
export function createFakeBilling(
  storeAccount: KeyValueDatabase,
  outcome: (typeof BILLING_OUTCOMES)[number] = 'success',
): FakeBilling {
  let settleRequests: FakeBilling['settleRequests'] = () => {};
  const storeResponse = new Promise<PurchaseResult>(resolve => {
    settleRequests = resolve;
  });
  if (outcome !== 'pending') {
    settleRequests(outcome);
  }
  return {
    settleRequests,
    async getPrice() {
      return (await storeResponse) === 'unavailable' ? null : '¥480';
    },
    async buy(productId) {
      const result = await storeResponse;
      if (result === 'success') {
        await storeAccount.setMany({[OWNED_PRODUCT_KEY]: productId});
      }
      return result;
    },
    async restore() {
      if ((await storeResponse) === 'unavailable') {
        return 'unavailable';
      }
      const values = await storeAccount.getMany([OWNED_PRODUCT_KEY]);
      return values[OWNED_PRODUCT_KEY] ? 'success' : 'cancelled';
    },
  };
}

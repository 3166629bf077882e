import type {Billing} from '../types';

/** No billing library ships in this release, so the store is always unavailable. */
export const billing: Billing = {
  getPrice: async () => null,
  buy: async () => 'unavailable',
  restore: async () => 'unavailable',
};

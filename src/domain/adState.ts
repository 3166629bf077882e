import * as v from 'valibot';
import {TextSchema, TimestampSchema} from './primitives';

export const AD_REMOVAL_PRODUCT_ID = 'app.shiwakefuda.remove_ads';

export const EntitlementSchema = v.object({
  adsRemoved: v.boolean(),
  productId: TextSchema,
  purchasedAt: v.nullable(TimestampSchema),
  lastVerifiedAt: TimestampSchema,
});
export type Entitlement = v.InferOutput<typeof EntitlementSchema>;

export const TrackingStatusSchema = v.picklist([
  'notAsked',
  'granted',
  'denied',
]);
export type TrackingStatus = v.InferOutput<typeof TrackingStatusSchema>;

/** What Reset keeps. */
export interface AdState {
  readonly entitlement: Entitlement | null;
  readonly trackingStatus: TrackingStatus;
}

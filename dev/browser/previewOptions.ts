import * as v from 'valibot';
import {AD_OUTCOMES, CONSENT_OUTCOMES} from '../fakes/fakeAdBanner';
import {BILLING_OUTCOMES} from '../fakes/fakeBilling';

export const PreviewOptionsSchema = v.object({
  ads: v.optional(v.picklist(AD_OUTCOMES)),
  billing: v.optional(v.picklist(BILLING_OUTCOMES)),
  consent: v.optional(v.picklist(CONSENT_OUTCOMES)),
  seed: v.optional(v.pipe(v.string(), v.digits(), v.transform(Number))),
});

/** The preview's query parameters. */
export type PreviewOptions = v.InferOutput<typeof PreviewOptionsSchema>;

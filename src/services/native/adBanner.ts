import type {AdBanner} from '../types';

/** No ad provider ships in this release: nothing prompts and no ad loads. */
export const adBanner: AdBanner = {
  requestConsent: async () => 'notAsked',
  load: () => {},
  addListener: () => () => {},
  BannerView: () => null,
};

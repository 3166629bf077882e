import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../src/components/AppText';
import type {AdBanner, AdEvent} from '../../src/services/types';
import {createStylesHook} from '../../src/theme/styles';

export const AD_OUTCOMES = ['loaded', 'failed', 'pending'] as const;
export const CONSENT_OUTCOMES = ['granted', 'denied'] as const;

interface FakeAdOptions {
  readonly outcome?: (typeof AD_OUTCOMES)[number];
  readonly consent?: (typeof CONSENT_OUTCOMES)[number];
}

export interface FakeAdBanner extends AdBanner {
  /** Every request, in order. */
  readonly calls: ('requestConsent' | 'load:tracking' | 'load:nonTracking')[];
  emitEvent(event: AdEvent): void;
}

function FakeBannerView(): ReactElement {
  return (
    <View style={useStyles().banner}>
      <AppText size="caption">Test ad 320×50</AppText>
    </View>
  );
}

export function createFakeAdBanner({
  outcome = 'loaded',
  consent = 'granted',
}: FakeAdOptions = {}): FakeAdBanner {
  const listeners = new Set<(event: AdEvent) => void>();
  const calls: FakeAdBanner['calls'] = [];
  const emitEvent = (event: AdEvent): void =>
    listeners.forEach(listener => listener(event));
  return {
    calls,
    emitEvent,
    BannerView: FakeBannerView,
    async requestConsent() {
      calls.push('requestConsent');
      return consent;
    },
    load({isTrackingAllowed}) {
      calls.push(isTrackingAllowed ? 'load:tracking' : 'load:nonTracking');
      if (outcome !== 'pending') {
        emitEvent(outcome);
      }
    },
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

const useStyles = createStylesHook(palette => ({
  banner: {
    width: 320,
    height: 50,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.border,
  },
}));

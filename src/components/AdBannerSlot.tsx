import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../context/ServicesContext';
import {useAppSelector} from '../store/hooks';
import {selectAreAdsRemoved} from '../store/selectors';

/** No button may be closer to the banner than this, to prevent accidental taps. */
const BANNER_CLEARANCE = 24;

/** Takes no space unless an ad is loaded. */
export function AdBannerSlot(): ReactElement | null {
  const {BannerView} = useServices().adBanner;
  const isVisible = useAppSelector(
    state => state.ads.bannerStatus === 'loaded' && !selectAreAdsRemoved(state),
  );
  return isVisible ? (
    <View testID="ad-banner" style={styles.slot}>
      <BannerView />
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  slot: {alignItems: 'center', marginVertical: BANNER_CLEARANCE},
});

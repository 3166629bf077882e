import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useServices} from '../context/ServicesContext';
import {useAppSelector} from '../store/hooks';
import {selectAreAdsRemoved} from '../store/selectors';
import {createStylesHook} from '../theme/styles';

/** No button may be closer to the banner than this, to prevent accidental taps. */
const BANNER_CLEARANCE = 24;

/** Takes no space unless an ad is loaded. */
export function AdBannerSlot(): ReactElement | null {
  const {BannerView} = useServices().adBanner;
  const styles = useStyles();
  const isVisible = useAppSelector(
    state => state.ads.bannerStatus === 'loaded' && !selectAreAdsRemoved(state),
  );
  return isVisible ? (
    <View style={styles.container}>
      <View testID="ad-banner" style={styles.slot}>
        <BannerView />
      </View>
    </View>
  ) : null;
}

const useStyles = createStylesHook(palette => ({
  container: {borderTopColor: palette.border, borderTopWidth: 1},
  slot: {alignItems: 'center', marginVertical: BANNER_CLEARANCE},
}));

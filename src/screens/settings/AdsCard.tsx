import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {ListRow, type ListRowProps} from '../../components/ListRow';
import {SectionCard} from '../../components/SectionCard';
import type {BillingRequest} from '../../store/adsSlice';
import {
  buyAdRemoval,
  fetchPrice,
  restorePurchase,
} from '../../store/billingThunks';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectAreAdsRemoved} from '../../store/selectors';
import {usePalette} from '../../theme/styles';
import {NO_VALUE} from '../../utils/format';

interface BillingRowProps extends ListRowProps {
  readonly request: BillingRequest;
}

function BillingRow({request, ...rowProps}: BillingRowProps): ReactElement {
  const color = usePalette().primary.text;
  const pendingRequest = useAppSelector(({ads}) => ads.pendingBillingRequest);
  const isBusy = pendingRequest === request;
  return (
    <ListRow
      {...rowProps}
      aria-busy={isBusy}
      disabled={pendingRequest !== null}
      accessory={
        isBusy ? <ActivityIndicator aria-hidden color={color} /> : undefined
      }
    />
  );
}

function PurchaseRow(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const [price, setPrice] = useState<string | null>(null);
  useFocusEffect(
    useCallback(() => {
      if (price === null) {
        // An earlier request can time out after a later one has succeeded.
        dispatch(fetchPrice()).then(fetchedPrice =>
          setPrice(currentPrice => currentPrice ?? fetchedPrice),
        );
      }
    }, [dispatch, price]),
  );
  return (
    <BillingRow
      request="buy"
      testID="buy-ad-removal"
      icon="eye-off-outline"
      title={t('settings.ads.buy')}
      subtitle={t('settings.ads.buyDetail')}
      value={price ?? NO_VALUE}
      onPress={() => dispatch(buyAdRemoval())}
    />
  );
}

export function AdsCard(): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const areAdsRemoved = useAppSelector(selectAreAdsRemoved);
  const trackingStatus = useAppSelector(({ads}) => ads.trackingStatus);
  return (
    <SectionCard isList title={t('settings.ads.title')}>
      {areAdsRemoved ? (
        <ListRow
          testID="ads-removed"
          icon="check-circle"
          iconColor="success"
          title={t('settings.ads.removed')}
          subtitle={t('settings.ads.removedDetail')}
        />
      ) : (
        <PurchaseRow />
      )}
      <BillingRow
        request="restore"
        testID="restore-purchase"
        icon="restore"
        title={t('settings.ads.restore')}
        onPress={() => dispatch(restorePurchase())}
      />
      <ListRow
        isLast
        testID="tracking-status"
        icon="shield-account-outline"
        title={t('settings.ads.tracking')}
        value={t(`settings.ads.trackingStatuses.${trackingStatus}`)}
      />
    </SectionCard>
  );
}

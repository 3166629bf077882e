import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AdState} from '../domain/adState';

type BannerStatus = 'empty' | 'loading' | 'loaded';

export type BillingRequest = 'buy' | 'restore';

interface AdsState extends AdState {
  readonly bannerStatus: BannerStatus;
  readonly pendingBillingRequest: BillingRequest | null;
}

const initialState: AdsState = {
  entitlement: null,
  trackingStatus: 'notAsked',
  bannerStatus: 'empty',
  pendingBillingRequest: null,
};

export const adsSlice = createSlice({
  name: 'ads',
  initialState,
  reducers: {
    adStateStored(state, action: PayloadAction<Partial<AdState>>) {
      return {...state, ...action.payload};
    },
    bannerStatusChanged(state, action: PayloadAction<BannerStatus>) {
      state.bannerStatus = action.payload;
    },
    billingRequestStarted(state, action: PayloadAction<BillingRequest>) {
      state.pendingBillingRequest = action.payload;
    },
    billingRequestEnded(state) {
      state.pendingBillingRequest = null;
    },
  },
});

export const {
  adStateStored,
  bannerStatusChanged,
  billingRequestStarted,
  billingRequestEnded,
} = adsSlice.actions;

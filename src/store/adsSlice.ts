import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AdState} from '../domain/adState';

type BannerStatus = 'empty' | 'loading' | 'loaded';

interface AdsState extends AdState {
  readonly bannerStatus: BannerStatus;
}

const initialState: AdsState = {
  entitlement: null,
  trackingStatus: 'notAsked',
  bannerStatus: 'empty',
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
  },
});

export const {adStateStored, bannerStatusChanged} = adsSlice.actions;

import {
  combineSlices,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {createAdStateRepository} from '../services/storage/adStateRepository';
import {createLearnerRepository} from '../services/storage/learnerRepository';
import type {
  AdStateRepository,
  LearnerRepository,
} from '../services/storage/types';
import type {Services} from '../services/types';
import {adsSlice} from './adsSlice';
import {appSlice} from './appSlice';
import {boardSlice} from './boardSlice';
import {learnerSlice} from './learnerSlice';
import {sessionSlice} from './sessionSlice';

const rootReducer = combineSlices(
  adsSlice,
  appSlice,
  boardSlice,
  learnerSlice,
  sessionSlice,
);

interface ThunkServices extends Services {
  readonly learnerRepository: LearnerRepository;
  readonly adStateRepository: AdStateRepository;
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<
  RootState,
  ThunkServices,
  UnknownAction
>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;

export function createAppStore(services: Services): AppStore {
  const extraArgument: ThunkServices = {
    ...services,
    learnerRepository: createLearnerRepository(services.storage.learnerData),
    adStateRepository: createAdStateRepository(services.storage.adState),
  };
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument},
        // Both checks walk all of the stats on every card tap in a debug build.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {createSeededRandom} from '../../content/seededRandom';
import {createSoundPlayer} from '../../src/services/soundPlayer';
import {createLearnerRepository} from '../../src/services/storage/learnerRepository';
import {createSystemServices} from '../../src/services/systemServices';
import type {Services} from '../../src/services/types';
import {createFakeAdBanner, type FakeAdBanner} from '../fakes/fakeAdBanner';
import {createFakeBilling, type FakeBilling} from '../fakes/fakeBilling';
import {createSampleRecords} from '../sampleHistory';
import {browserBackupFiles} from './browserBackupFiles';
import type {PreviewOptions} from './previewOptions';

/** What the panel, the browser tests and the benchmarks control. */
export interface Preview {
  readonly services: Services & {adBanner: FakeAdBanner; billing: FakeBilling};
  /** Adds to the stored history. The app shows it after a reload. */
  addSampleHistory(attemptCount: number): Promise<void>;
}

declare global {
  interface Window {
    preview: Preview;
  }
}

export function createPreview(options: PreviewOptions): Preview {
  const services = {
    ...createSystemServices(),
    ...(options.seed !== undefined && {
      random: createSeededRandom(options.seed),
    }),
    adBanner: createFakeAdBanner({
      outcome: options.ads,
      consent: options.consent,
    }),
    billing: createFakeBilling(
      createAsyncStorage('fakeStoreAccount'),
      options.billing,
    ),
    sound: createSoundPlayer(() => new AudioContext()),
    backupFiles: browserBackupFiles,
  };
  return {
    services,
    async addSampleHistory(attemptCount) {
      const {storage, questionBank, clock, random} = services;
      const endDate = clock.getCurrentDate();
      const repository = createLearnerRepository(storage.learnerData);
      await repository.loadSnapshot();
      await repository.importRecords(
        createSampleRecords({questionBank, attemptCount, endDate, random}),
        () => {},
      );
    },
  };
}

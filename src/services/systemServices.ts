import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {findBestLanguageTag} from 'react-native-localize';
import {v4 as generateUuid} from 'uuid';
import {LANGUAGES} from '../i18n/language';
import {bundledContent} from './bundledContent';
import {createQuestionBank} from './questionBank';
import type {Services} from './types';

// React Native provides this global but its type declarations omit it.
declare const performance: {now(): number};

type SystemServices = Pick<
  Services,
  'storage' | 'questionBank' | 'locale' | 'clock' | 'random' | 'generateId'
>;

/** The services that are the same on phones and in the browser. */
export function createSystemServices(): SystemServices {
  return {
    storage: {
      adState: createAsyncStorage('adState'),
      learnerData: createAsyncStorage('learnerData'),
    },
    questionBank: createQuestionBank(bundledContent),
    locale: {
      getLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
    },
    clock: {
      getCurrentDate: () => new Date(),
      getMonotonicTime: () => performance.now(),
    },
    random: Math.random,
    generateId: () => generateUuid(),
  };
}

// Fakes of the native halves of AsyncStorage, react-native-localize and
// react-native-get-random-values. Import this module before those libraries.
import {randomBytes} from 'node:crypto';
import {NativeModules} from 'react-native';
import {createMemoryStorage} from '../fakes/memoryStorage';

export const storage = createMemoryStorage();

/** dev/index.js opens a third database for its fake purchases. */
const databases = {...storage, fakeStoreAccount: createMemoryStorage().adState};

// Without it, react-native-get-random-values assumes a remote debugger.
globalThis.nativeCallSyncHook = jest.fn();

Object.assign(NativeModules, {
  RNAsyncStorage: {
    getValues: async (databaseName, keys) =>
      Object.entries(await databases[databaseName].getMany(keys)).map(
        ([key, value]) => ({key, value}),
      ),
    setValues: (databaseName, entries) =>
      databases[databaseName].setMany(
        Object.fromEntries(entries.map(({key, value}) => [key, value])),
      ),
    removeValues: (databaseName, keys) =>
      databases[databaseName].removeMany(keys),
    getKeys: databaseName => databases[databaseName].getAllKeys(),
  },
  RNLocalize: {
    getLocales: () => [
      {
        languageTag: 'ja-JP',
        languageCode: 'ja',
        countryCode: 'JP',
        isRTL: false,
      },
    ],
  },
  RNGetRandomValues: {
    getRandomBase64: byteCount => randomBytes(byteCount).toString('base64'),
  },
});

// Must be first: it defines the `crypto` global that uuid needs on Hermes.
import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {AppRegistry} from 'react-native';
import App from '../App';
import {name as appName} from '../app.json';
import {createNativeServices} from '../src/services/native/createNativeServices';
import {createFakeAdBanner} from './fakes/fakeAdBanner';
import {createFakeBilling} from './fakes/fakeBilling';

const services = {
  ...createNativeServices(),
  adBanner: createFakeAdBanner(),
  billing: createFakeBilling(createAsyncStorage('fakeStoreAccount')),
};

function DebugRoot() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => DebugRoot);

// Must be first: it prepares the globals and the native modules.
import {bootApp} from './bootApp';
import {screen} from '@testing-library/react-native';
import {pressElements} from '../app/actions';

it('boots dev/index.js with a fake banner that a fake purchase removes', async () => {
  jest.useFakeTimers();
  await bootApp('dev/index.js');
  await pressElements('tab-settings');
  expect(screen.getByTestId('ad-banner')).toBeVisible();

  await pressElements('buy-ad-removal');

  expect(screen.getByTestId('ads-removed')).toBeVisible();
  expect(screen.queryByTestId('ad-banner')).toBeNull();
});

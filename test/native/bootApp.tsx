import './removeMissingGlobals';
import './fakeAudioModule';
import './fakeFileModules';
import './fakeSystemModules';
import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

/** Runs `entryFile` and renders the component that it registers under the app's name. */
export async function bootApp(entryFile: 'index.js' | 'dev/index.js') {
  require(`../../${entryFile}`);
  const [, getRoot] = registerComponent.mock.calls.findLast(
    ([name]) => name === appName,
  )!;
  const Root = getRoot();
  render(<Root />);
  await screen.findByTestId('mode-standard');
}

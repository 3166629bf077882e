import {AppState} from 'react-native';
import {AudioContext, AudioManager} from 'react-native-audio-api';
import {createAudioContext} from './audioContext';

// The library's own mock lacks `setAudioSessionOptions`.
jest.mock('react-native-audio-api', () => ({
  AudioContext: jest.fn(() => ({suspend: jest.fn(async () => {})})),
  AudioManager: {setAudioSessionOptions: jest.fn()},
}));

it('selects the ambient category before creating the context', () => {
  createAudioContext();

  const {calls, invocationCallOrder} = AudioManager.setAudioSessionOptions.mock;
  expect(calls[0]).toEqual([{iosCategory: 'ambient', iosMode: 'default'}]);
  expect(invocationCallOrder[0]).toBeLessThan(
    AudioContext.mock.invocationCallOrder[0],
  );
});

it.each([
  ['background', 1],
  ['inactive', 0],
  ['active', 0],
])(
  'on app state %s, suspends the context %i times',
  (appState, expectedCount) => {
    const context = createAudioContext();
    const [, handleChange] = AppState.addEventListener.mock.lastCall;

    handleChange(appState);
    expect(context.suspend).toHaveBeenCalledTimes(expectedCount);
  },
);

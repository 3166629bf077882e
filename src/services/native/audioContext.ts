import {AppState} from 'react-native';
import {AudioContext, AudioManager} from 'react-native-audio-api';
import type {ToneContext} from '../soundPlayer';

export function createAudioContext(): ToneContext {
  // `ambient` mixes with other apps' audio and obeys the silent switch.
  // Without `iosMode`, the library passes a nil mode to AVAudioSession.
  AudioManager.setAudioSessionOptions({
    iosCategory: 'ambient',
    iosMode: 'default',
  });
  const context = new AudioContext();

  // Android keeps rendering a running context in the background, which drains
  // the battery. The player resumes the context for the next sound.
  AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      context.suspend().catch((error: unknown) => {
        console.warn('Failed to suspend the audio context', error);
      });
    }
  });
  return context;
}

import type {SoundName} from '../services/types';
import {runAfterPaint} from '../utils/runAfterPaint';
import type {AppThunk} from './createAppStore';
import {selectSettings} from './selectors';

export function playSound(name: SoundName): AppThunk {
  return (_dispatch, getState, {sound}) => {
    if (selectSettings(getState()).soundOn) {
      // The first sound opens the audio device, which takes several frames.
      runAfterPaint(() => sound.playSound(name));
    }
  };
}

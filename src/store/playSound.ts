import type {SoundName} from '../services/types';
import type {AppThunk} from './createAppStore';
import {selectSettings} from './selectors';

export function playSound(name: SoundName): AppThunk {
  return (_dispatch, getState, {sound}) => {
    if (selectSettings(getState()).soundOn) {
      sound.playSound(name);
    }
  };
}

import {createSoundPlayer} from '../soundPlayer';
import {createSystemServices} from '../systemServices';
import type {Services} from '../types';
import {adBanner} from './adBanner';
import {createAudioContext} from './audioContext';
import {createBackupFiles} from './backupFiles';
import {billing} from './billing';

export function createNativeServices(): Services {
  return {
    ...createSystemServices(),
    adBanner,
    billing,
    sound: createSoundPlayer(createAudioContext),
    backupFiles: createBackupFiles(),
  };
}

// A fake of the native half of react-native-audio-api, so that the library's
// own JavaScript runs. Import this module before the library.
import {NativeModules} from 'react-native';

// `AudioContext` creates a worklet runtime, which exists only in native code.
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createWorkletRuntime: jest.fn(),
}));

export const startOscillator = jest.fn();

function createAudioParameter() {
  return {
    value: 0,
    checkCurveExclusion: () => ({status: 'success'}),
    setValueAtTime: jest.fn(),
    linearRampToValueAtTime: jest.fn(),
    exponentialRampToValueAtTime: jest.fn(),
  };
}

function createAudioContext() {
  return {
    state: 'running',
    currentTime: 0,
    destination: {},
    createGain: () => ({gain: createAudioParameter(), connect: jest.fn()}),
    createOscillator: () => ({
      frequency: createAudioParameter(),
      detune: createAudioParameter(),
      connect: jest.fn(),
      start: startOscillator,
      stop: jest.fn(),
    }),
  };
}

NativeModules.AudioAPIModule = {
  install: () => Object.assign(globalThis, {createAudioContext}),
  getDevicePreferredSampleRate: () => 48_000,
  setAudioSessionOptions: jest.fn(),
};

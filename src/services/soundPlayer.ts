import type {SoundName, SoundPlayer} from './types';

interface ToneParameter {
  setValueAtTime(value: number, startTime: number): unknown;
  linearRampToValueAtTime(value: number, endTime: number): unknown;
  exponentialRampToValueAtTime(value: number, endTime: number): unknown;
}

interface ToneNode {
  connect(destination: object): unknown;
}

interface ToneOscillator extends ToneNode {
  readonly frequency: ToneParameter;
  start(startTime: number): void;
  stop(stopTime: number): void;
}

/** The part of a Web Audio `AudioContext` that the player uses. */
export interface ToneContext {
  readonly state: string;
  readonly currentTime: number;
  readonly destination: ToneNode;
  resume(): Promise<unknown>;
  createOscillator(): ToneOscillator;
  createGain(): ToneNode & {readonly gain: ToneParameter};
}

/** A sine wave with a fast attack and an exponential decay. */
interface Tone {
  readonly hertz: number;
  readonly delaySeconds: number;
  readonly durationSeconds: number;
  readonly peakGain: number;
}

// Phone speakers reproduce little below 250 Hz, so every tone is above that.
const TONES_BY_SOUND: Record<SoundName, readonly Tone[]> = {
  place: [{hertz: 784, delaySeconds: 0, durationSeconds: 0.07, peakGain: 0.14}],
  correct: [
    {hertz: 1047, delaySeconds: 0, durationSeconds: 0.2, peakGain: 0.18},
    {hertz: 1319, delaySeconds: 0.07, durationSeconds: 0.2, peakGain: 0.18},
    {hertz: 1568, delaySeconds: 0.14, durationSeconds: 0.4, peakGain: 0.18},
  ],
  incorrect: [
    {hertz: 392, delaySeconds: 0, durationSeconds: 0.2, peakGain: 0.3},
    {hertz: 311, delaySeconds: 0.13, durationSeconds: 0.36, peakGain: 0.3},
  ],
  timeout: [
    {hertz: 587, delaySeconds: 0, durationSeconds: 0.12, peakGain: 0.24},
    {hertz: 587, delaySeconds: 0.12, durationSeconds: 0.12, peakGain: 0.24},
    {hertz: 440, delaySeconds: 0.24, durationSeconds: 0.4, peakGain: 0.24},
  ],
};

/** Keeps the first attack from being clipped by the time that scheduling takes. */
const SCHEDULING_DELAY_SECONDS = 0.01;
const ATTACK_SECONDS = 0.006;
/** An exponential ramp cannot end at 0. */
const INAUDIBLE_GAIN = 0.001;

function scheduleTone(
  context: ToneContext,
  tone: Tone,
  soundStartTime: number,
): void {
  const startTime = soundStartTime + tone.delaySeconds;
  const stopTime = startTime + tone.durationSeconds;

  const envelope = context.createGain();
  const {gain} = envelope;
  gain.setValueAtTime(0, startTime);
  gain.linearRampToValueAtTime(tone.peakGain, startTime + ATTACK_SECONDS);
  gain.exponentialRampToValueAtTime(INAUDIBLE_GAIN, stopTime);
  envelope.connect(context.destination);

  const oscillator = context.createOscillator();
  oscillator.frequency.setValueAtTime(tone.hertz, startTime);
  oscillator.connect(envelope);
  oscillator.start(startTime);
  oscillator.stop(stopTime);
}

/** Calls `createAudioContext` on first use. Audio errors are logged, never thrown. */
export function createSoundPlayer(
  createAudioContext: () => ToneContext,
): SoundPlayer {
  let context: ToneContext | undefined;

  async function scheduleSound(name: SoundName): Promise<void> {
    context ??= createAudioContext();
    if (context.state !== 'running') {
      await context.resume();
    }
    const startTime = context.currentTime + SCHEDULING_DELAY_SECONDS;
    for (const tone of TONES_BY_SOUND[name]) {
      scheduleTone(context, tone, startTime);
    }
  }

  return {
    playSound(name) {
      scheduleSound(name).catch((error: unknown) => {
        console.warn(`Failed to play sound "${name}"`, error);
      });
    },
  };
}

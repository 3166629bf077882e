import {createSoundPlayer} from './soundPlayer';

const SOUND_NAMES = ['place', 'correct', 'incorrect', 'timeout'];
const CURRENT_TIME = 12;

function createParameter() {
  return {
    setValueAtTime: jest.fn(),
    linearRampToValueAtTime: jest.fn(),
    exponentialRampToValueAtTime: jest.fn(),
  };
}

function createFakeContext(overrides = {}) {
  return {
    state: 'running',
    currentTime: CURRENT_TIME,
    destination: {connect: jest.fn()},
    resume: jest.fn(async () => {}),
    createGain: () => ({gain: createParameter(), connect: jest.fn()}),
    createOscillator: jest.fn(() => ({
      frequency: createParameter(),
      connect: jest.fn(),
      start: jest.fn(),
      stop: jest.fn(),
    })),
    ...overrides,
  };
}

function listScheduledTones(context) {
  return context.createOscillator.mock.results.map(({value: oscillator}) => {
    const [envelope] = oscillator.connect.mock.lastCall;
    return {
      hertz: oscillator.frequency.setValueAtTime.mock.lastCall[0],
      startTime: oscillator.start.mock.lastCall[0],
      stopTime: oscillator.stop.mock.lastCall[0],
      peakGain: envelope.gain.linearRampToValueAtTime.mock.lastCall[0],
      output: envelope.connect.mock.lastCall[0],
    };
  });
}

async function playSound(player, name) {
  player.playSound(name);
  await new Promise(resolve => setImmediate(resolve));
}

async function recordTones(name) {
  const context = createFakeContext();
  await playSound(
    createSoundPlayer(() => context),
    name,
  );
  return listScheduledTones(context);
}

function throwAudioError() {
  throw new Error('No output device');
}

afterEach(() => jest.restoreAllMocks());

it('creates one context, on first use', async () => {
  const createAudioContext = jest.fn(() => createFakeContext());
  const player = createSoundPlayer(createAudioContext);
  expect(createAudioContext).not.toHaveBeenCalled();

  await playSound(player, 'place');
  await playSound(player, 'correct');
  expect(createAudioContext).toHaveBeenCalledTimes(1);
});

it.each(SOUND_NAMES)(
  'plays %s within a second, without clipping',
  async name => {
    const tones = await recordTones(name);

    const totalGain = tones.reduce((sum, tone) => sum + tone.peakGain, 0);
    expect(totalGain).toBeGreaterThan(0);
    expect(totalGain).toBeLessThan(1);
    for (const {startTime, stopTime} of tones) {
      expect(startTime).toBeGreaterThan(CURRENT_TIME);
      expect(stopTime).toBeGreaterThan(startTime);
      expect(stopTime).toBeLessThan(CURRENT_TIME + 1);
    }
  },
);

it('gives each sound its own pitches', async () => {
  const sounds = await Promise.all(SOUND_NAMES.map(recordTones));
  const pitchSequences = sounds.map(tones =>
    tones.map(tone => tone.hertz).join(),
  );
  expect(new Set(pitchSequences).size).toBe(SOUND_NAMES.length);
});

it.each([
  ['running', 0],
  ['suspended', 1],
  ['interrupted', 1],
])(
  'plays through a %s context after %i resume calls',
  async (state, expectedCount) => {
    const context = createFakeContext({state});
    await playSound(
      createSoundPlayer(() => context),
      'place',
    );

    expect(context.resume).toHaveBeenCalledTimes(expectedCount);
    expect(listScheduledTones(context)[0].output).toBe(context.destination);
  },
);

it.each([
  ['creating the context', throwAudioError],
  ['creating a node', () => createFakeContext({createGain: throwAudioError})],
  [
    'resuming',
    () =>
      createFakeContext({
        state: 'suspended',
        resume: async () => throwAudioError(),
      }),
  ],
])(
  'logs a warning and does not throw when %s fails',
  async (_step, createAudioContext) => {
    const warn = jest.spyOn(console, 'warn').mockImplementation();
    await playSound(createSoundPlayer(createAudioContext), 'correct');
    expect(warn).toHaveBeenCalledTimes(1);
  },
);

it('retries creating the context after a failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const context = createFakeContext();
  const player = createSoundPlayer(
    jest.fn(() => context).mockImplementationOnce(throwAudioError),
  );

  await playSound(player, 'place');
  await playSound(player, 'place');
  expect(listScheduledTones(context)).toHaveLength(1);
});

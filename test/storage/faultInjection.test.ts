import fc from 'fast-check';
import {MODES} from '../../src/domain/session';
import {serializeBackup} from '../../src/services/backup/serializeBackup';
import {runAfterPaint} from '../../src/utils/runAfterPaint';
import {createMemoryStorage, FAULT_KINDS} from '../fakes/memoryStorage';
import {createStoreDriver} from './storeDriver';
import {buildShortRecords, createSample, EXPORT_DATE} from './testHistory';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 150);
const TIMEOUT_PER_SEQUENCE_MS = 1000;

/** The last file fills a page almost completely. */
const FOREIGN_BACKUPS = [
  createSample(12, 1),
  createSample(30, 2),
  buildShortRecords(99),
].map(records => serializeBackup(records, EXPORT_DATE));

/** `maxCallCount` bounds the storage calls of the step, so that most faults occur. */
function createStepArbitrary<Type extends string, Fields extends object>(
  type: Type,
  maxCallCount: number,
  fields: {[Key in keyof Fields]: fc.Arbitrary<Fields[Key]>},
) {
  const fault = fc.record({
    kind: fc.constantFrom(...FAULT_KINDS),
    skipCount: fc.nat(maxCallCount - 1),
  });
  return fc
    .tuple(fc.record(fields), fc.option(fault, {freq: 2}))
    .map(([values, stepFault]) => ({type, ...values, fault: stepFault}));
}

const stepArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: createStepArbitrary('start', 2, {
      mode: fc.constantFrom(...MODES),
    }),
  },
  {
    weight: 8,
    arbitrary: createStepArbitrary('answer', 15, {
      answerCount: fc.constantFrom(1, 2, 4, 15),
    }),
  },
  {
    weight: 3,
    arbitrary: createStepArbitrary('import', 10, {fileIndex: fc.nat()}),
  },
  {weight: 3, arbitrary: createStepArbitrary('restart', 6, {})},
  {weight: 2, arbitrary: fc.constant({type: 'export', fault: null} as const)},
  createStepArbitrary('leave', 1, {}),
  createStepArbitrary('reset', 1, {}),
  createStepArbitrary('purchase', 2, {}),
);

// Sounds are deferred by timers, which must fire before the environment is torn down.
afterAll(() => new Promise<void>(runAfterPaint));

it(
  `keeps every acknowledged change through ${SEQUENCE_COUNT} sequences of faults and restarts`,
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, {
      maxLength: 30,
      size: 'max',
    });
    const property = fc.asyncProperty(
      stepsArbitrary,
      fc.noShrink(fc.nat()),
      async (steps, seed) => {
        const storage = createMemoryStorage();
        const driver = createStoreDriver(storage, seed);
        const backups = [...FOREIGN_BACKUPS];
        await driver.restartApp();
        for (const step of steps) {
          storage.injectFault(step.fault);
          switch (step.type) {
            case 'start':
              await driver.startSession(step.mode);
              break;
            case 'answer':
              await driver.submitAnswers(step.answerCount);
              break;
            case 'leave':
              await driver.leaveSession();
              break;
            case 'reset':
              await driver.resetHistory();
              break;
            case 'export':
              backups.push(await driver.exportBackup());
              break;
            case 'import':
              await driver.importBackup(
                backups[step.fileIndex % backups.length]!,
              );
              break;
            case 'purchase':
              await driver.buyAdRemoval();
              break;
            case 'restart':
              await driver.restartApp(step.fault);
              break;
          }
          if (storage.isKilled()) {
            await driver.restartApp();
          }
        }
        await driver.restartApp();
      },
    );
    await fc.assert(property, {seed: 1, numRuns: SEQUENCE_COUNT});
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);

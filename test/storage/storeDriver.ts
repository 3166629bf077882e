import {millisecondsInDay} from 'date-fns/constants';
import {createSeededRandom} from '../../content/seededRandom';
import {swapSide} from '../../src/domain/journal';
import type {Mode} from '../../src/domain/session';
import {ignoreProgress} from '../../src/services/storage/batches';
import type {Services} from '../../src/services/types';
import {importBackup} from '../../src/store/backupThunks';
import {buyAdRemoval} from '../../src/store/billingThunks';
import {sideSelected} from '../../src/store/boardSlice';
import {tapCard} from '../../src/store/boardThunks';
import {createAppStore} from '../../src/store/createAppStore';
import {moveToQuestion} from '../../src/store/examThunks';
import {launchApp} from '../../src/store/launchApp';
import {resetHistory} from '../../src/store/learnerThunks';
import {
  selectActiveRun,
  selectAreAdsRemoved,
  selectStats,
} from '../../src/store/selectors';
import {
  leaveSession,
  openQuestion,
  startSession,
  submitAnswer,
} from '../../src/store/sessionThunks';
import {generateUuid} from '../builders/sessions';
import {bundledBank} from '../bundledQuestions';
import {
  createMemoryStorage,
  type Fault,
  type MemoryStorage,
} from '../fakes/memoryStorage';
import {
  applyAnswer,
  applyImport,
  applyLeave,
  applyStart,
  EMPTY_MODEL,
  toSessionModels,
  type Model,
} from './historyModel';
import {
  EXPORT_DATE,
  exportBackup,
  openRepository,
  readBackupContent,
  readConsistentHistory,
} from './testHistory';

/** Runs a learner's actions through the store, and tracks their expected effect in a model. */
export function createStoreDriver(storage: MemoryStorage, seed: number) {
  const random = createSeededRandom(seed);
  const generatedIds: string[] = [];
  const timeAttackIds = new Set<string | null>();
  let timeMs = EXPORT_DATE.getTime();
  let monotonicMs = 0;
  const services = {
    storage,
    questionBank: bundledBank,
    random,
    sound: {playSound() {}},
    billing: {buy: async () => 'success'},
    clock: {
      getCurrentDate: () => new Date(timeMs),
      getMonotonicTime: () => monotonicMs,
    },
    generateId() {
      generatedIds.push(generateUuid());
      return generatedIds.at(-1)!;
    },
  } as unknown as Services;
  let store = createAppStore(services);
  let model = EMPTY_MODEL;
  /** The outcome of an action that was killed before its acknowledgement. */
  let unacknowledgedModel: Model | null = null;

  async function runAction(
    action: () => Promise<boolean>,
    applyAction: () => Model,
  ) {
    generatedIds.length = 0;
    monotonicMs += random() * 22_000;
    // One step in five moves the device's clock backwards.
    timeMs += Math.round((random() - 0.2) * millisecondsInDay);
    if (await action()) {
      model = applyAction();
    } else if (storage.isKilled()) {
      unacknowledgedModel = applyAction();
    }
    expect(selectActiveRun(store.getState())?.session.id ?? null).toBe(
      model.activeSessionId,
    );
  }

  function fillBoard() {
    const {questionId, variantIndex} = store.getState().board.item!;
    const {correctLines} = bundledBank.getVariant(questionId, variantIndex);
    for (const line of random() < 0.7
      ? correctLines
      : correctLines.map(swapSide)) {
      store.dispatch(sideSelected(line.side));
      store.dispatch(tapCard(line.account));
      store.dispatch(tapCard(line.amount));
    }
  }

  async function submitOneAnswer() {
    const run = selectActiveRun(store.getState());
    if (!run) {
      return;
    }
    store.dispatch(openQuestion());
    fillBoard();
    if (run.session.mode === 'mockExam' && random() < 0.7) {
      store.dispatch(moveToQuestion((run.position + 1) % run.items.length));
      // Drafts are stored without being awaited.
      await new Promise(resolve => setImmediate(resolve));
      return;
    }
    await runAction(
      () => store.dispatch(submitAnswer()),
      () =>
        applyAnswer(model, run.session.mode, run.items.length, generatedIds),
    );
  }

  function abandonTimeAttack(candidate: Model) {
    return timeAttackIds.has(candidate.activeSessionId)
      ? applyLeave(candidate)
      : candidate;
  }

  async function verifyInvariants() {
    const state = store.getState();
    const {records, stats, activeRun} = await readConsistentHistory(storage);
    // If the launch failed to abandon a Time Attack, the next start or launch does.
    const storedModel = abandonTimeAttack({
      sessions: toSessionModels(records),
      activeSessionId: activeRun?.session.id ?? null,
      areAdsRemoved: selectAreAdsRemoved(state),
    });
    expect(
      [model, unacknowledgedModel ?? model].map(abandonTimeAttack),
    ).toContainEqual(storedModel);
    model = storedModel;
    unacknowledgedModel = null;

    expect(selectActiveRun(state)?.session.id ?? null).toBe(
      model.activeSessionId,
    );
    expect(selectStats(state)).toEqual(stats);
    for (const {sessionId} of Object.values(stats.personalBests)) {
      expect(model.sessions[sessionId]).toMatchObject({
        mode: 'timeAttack',
        state: 'completed',
      });
    }
  }

  async function restartApp(fault: Fault | null = null): Promise<void> {
    storage.restartProcess();
    storage.injectFault(fault);
    storage.calls.length = 0;
    const hasStats = 'v1:stats' in storage.dumpValues().learnerData;
    store = createAppStore(services);
    await store.dispatch(launchApp());
    if (
      fault &&
      (storage.isKilled() || store.getState().app.launchStatus === 'failed')
    ) {
      return restartApp();
    }
    expect(store.getState().app.launchStatus).toBe('ready');
    // A repair would hide an inconsistent write.
    expect(
      hasStats && storage.calls.some(({method}) => method === 'getAllKeys'),
    ).toBe(false);
    await verifyInvariants();
  }

  return {
    restartApp,
    startSession: (mode: Mode) =>
      runAction(
        () => store.dispatch(startSession({mode, level: '3'})),
        () => {
          if (mode === 'timeAttack') {
            timeAttackIds.add(generatedIds[0]!);
          }
          return applyStart(model, generatedIds[0]!);
        },
      ),
    async submitAnswers(answerCount: number) {
      for (
        let index = 0;
        index < answerCount && !storage.isKilled();
        index += 1
      ) {
        await submitOneAnswer();
      }
    },
    leaveSession: () =>
      runAction(
        () => store.dispatch(leaveSession()),
        () => applyLeave(model),
      ),
    resetHistory: () =>
      runAction(
        () => store.dispatch(resetHistory()),
        () => ({...EMPTY_MODEL, areAdsRemoved: model.areAdsRemoved}),
      ),
    buyAdRemoval: () =>
      runAction(
        () =>
          store
            .dispatch(buyAdRemoval())
            .then(() => selectAreAdsRemoved(store.getState())),
        () => ({...model, areAdsRemoved: true}),
      ),
    async exportBackup() {
      const {repository} = await openRepository(
        createMemoryStorage(storage.dumpValues()),
      );
      return exportBackup(repository);
    },
    async importBackup(text: string) {
      const {records} = await readBackupContent(text);
      await runAction(
        () =>
          store
            .dispatch(importBackup(records, ignoreProgress))
            .then(({kind}) => kind !== 'importFailed'),
        () => applyImport(model, records),
      );
    },
  };
}

import type {Mode, Session, SessionRecord} from '../../src/domain/session';

interface SessionModel {
  readonly mode: Mode;
  readonly state: Session['state'];
  readonly attemptIds: readonly string[];
}

/** What the learner has been told is stored. It shares no logic with the app. */
export interface Model {
  readonly sessions: Readonly<Record<string, SessionModel>>;
  readonly activeSessionId: string | null;
  readonly areAdsRemoved: boolean;
}

export const EMPTY_MODEL: Model = {
  sessions: {},
  activeSessionId: null,
  areAdsRemoved: false,
};

export function toSessionModels(
  records: readonly SessionRecord[],
): Model['sessions'] {
  return Object.fromEntries(
    records.map(({session: {id, mode, state}, attempts}) => [
      id,
      {mode, state, attemptIds: attempts.map(attempt => attempt.id)},
    ]),
  );
}

export function applyLeave(model: Model): Model {
  const id = model.activeSessionId ?? '';
  const session = model.sessions[id];
  return {
    ...model,
    sessions: {
      ...model.sessions,
      ...(session && {[id]: {...session, state: 'abandoned'}}),
    },
    activeSessionId: null,
  };
}

export function applyStart(model: Model, sessionId: string): Model {
  return {...applyLeave(model), activeSessionId: sessionId};
}

export function applyAnswer(
  model: Model,
  mode: Mode,
  questionCount: number,
  newIds: readonly string[],
): Model {
  const id = model.activeSessionId!;
  const attemptIds = [...(model.sessions[id]?.attemptIds ?? []), ...newIds];
  const state = attemptIds.length === questionCount ? 'completed' : 'active';
  return {
    ...model,
    sessions: {...model.sessions, [id]: {mode, state, attemptIds}},
    activeSessionId: state === 'active' ? id : null,
  };
}

export function applyImport(
  model: Model,
  records: readonly SessionRecord[],
): Model {
  const sessions = {...model.sessions};
  let {activeSessionId} = model;
  for (const [id, imported] of Object.entries(toSessionModels(records))) {
    const local = sessions[id];
    const states = [local?.state, imported.state];
    if (states.every(state => state === 'active')) {
      continue;
    }
    sessions[id] = {
      mode: imported.mode,
      state: states.includes('completed') ? 'completed' : 'abandoned',
      attemptIds: [
        ...new Set([...(local?.attemptIds ?? []), ...imported.attemptIds]),
      ],
    };
    activeSessionId = id === activeSessionId ? null : activeSessionId;
  }
  return {...model, sessions, activeSessionId};
}

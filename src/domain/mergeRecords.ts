import {hasLostAttempts} from './backupRecordRules';
import {
  abandonSession,
  summarizeAttempts,
  type Session,
  type SessionRecord,
} from './session';

const STATE_PRECEDENCE: Record<Session['state'], number> = {
  active: 0,
  abandoned: 1,
  completed: 2,
};

export function abandonIfActive(record: SessionRecord): SessionRecord {
  return record.session.state === 'active'
    ? {session: abandonSession(record), attempts: record.attempts}
    : record;
}

/** Stats are updated incrementally, which requires the active session to be the newest. */
export function moveActiveRecordLast(
  records: readonly SessionRecord[],
): SessionRecord[] {
  return [
    ...records.filter(({session}) => session.state !== 'active'),
    ...records.filter(({session}) => session.state === 'active'),
  ];
}

/** Merges two copies of one session. Returns `local` itself when `imported` adds nothing. */
function mergeCopies(
  local: SessionRecord,
  imported: SessionRecord,
): SessionRecord {
  if (hasLostAttempts(imported)) {
    return local;
  }
  const localIds = new Set(local.attempts.map(({id}) => id));
  const attempts = [
    ...local.attempts,
    ...imported.attempts.filter(({id}) => !localIds.has(id)),
  ];
  const hasLaterState =
    STATE_PRECEDENCE[imported.session.state] >
    STATE_PRECEDENCE[local.session.state];
  const isUnchanged = attempts.length === localIds.size && !hasLaterState;
  // Replacing lost attempts with only some of them would lower the stored totals.
  if (isUnchanged || attempts.length < local.session.totalCount) {
    return local;
  }
  const {state, endedAt} = (hasLaterState ? imported : local).session;
  const session = {...local.session, ...summarizeAttempts(attempts)};
  return {
    session:
      state === 'completed'
        ? {...session, state, endedAt}
        : abandonSession({session, attempts}),
    attempts,
  };
}

/** Not a sort: each list keeps its own order, also where the clock moved backwards. */
function interleaveByStartTime(
  localRecords: readonly SessionRecord[],
  addedRecords: readonly SessionRecord[],
): SessionRecord[] {
  const records: SessionRecord[] = [];
  let addedIndex = 0;
  for (const local of localRecords) {
    let added = addedRecords[addedIndex];
    while (added && added.session.startedAt < local.session.startedAt) {
      records.push(added);
      addedIndex += 1;
      added = addedRecords[addedIndex];
    }
    records.push(local);
  }
  return records.concat(addedRecords.slice(addedIndex));
}

/** Merges by session id, in stored order. An unchanged local record keeps its identity. */
export function mergeRecords(
  localRecords: readonly SessionRecord[],
  importedRecords: readonly SessionRecord[],
): SessionRecord[] {
  const localIds = new Set(localRecords.map(({session}) => session.id));
  const importedById = new Map(
    importedRecords.map(record => [record.session.id, record]),
  );
  return moveActiveRecordLast(
    interleaveByStartTime(
      localRecords.map(local => {
        const imported = importedById.get(local.session.id);
        return imported ? mergeCopies(local, imported) : local;
      }),
      importedRecords
        .filter(({session}) => !localIds.has(session.id))
        .map(abandonIfActive),
    ),
  );
}

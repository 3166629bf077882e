import * as v from 'valibot';
import {hasLostAttempts} from './backupRecordRules';
import {AttemptSchema, SessionSchema, type SessionRecord} from './session';

/** A session with its attempts nested, as storage and backup files hold it. */
export const NestedRecordSchema = v.pipe(
  v.object({
    ...SessionSchema.entries,
    /** Null when the attempts were lost to damage. */
    attempts: v.nullable(
      v.pipe(v.array(v.omit(AttemptSchema, ['sessionId'])), v.nonEmpty()),
    ),
  }),
  v.transform(({attempts, ...session}): SessionRecord => ({
    session,
    attempts: (attempts ?? []).map(attempt => ({
      sessionId: session.id,
      ...attempt,
    })),
  })),
);

export function nestRecord(
  record: SessionRecord,
): v.InferInput<typeof NestedRecordSchema> {
  return {
    ...record.session,
    attempts: hasLostAttempts(record)
      ? null
      : record.attempts.map(({sessionId: _sessionId, ...attempt}) => attempt),
  };
}

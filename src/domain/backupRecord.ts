import {parseISO} from 'date-fns/parseISO';
import * as v from 'valibot';
import {hasLostAttempts} from './backupRecordRules';
import {TimestampSchema} from './primitives';
import {AttemptSchema, SessionSchema, type SessionRecord} from './session';

/** Some JSON formatters rewrite timestamps, with another precision or UTC offset. */
export const OffsetTimestampSchema = v.union([
  TimestampSchema,
  v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.transform(text => parseISO(text).toJSON()),
    TimestampSchema,
  ),
]);

const NestedAttemptSchema = v.object({
  ...v.omit(AttemptSchema, ['sessionId']).entries,
  answeredAt: OffsetTimestampSchema,
});

/** A session with its attempts nested, as storage and backup files hold it. */
export const NestedRecordSchema = v.pipe(
  v.object({
    ...SessionSchema.entries,
    startedAt: OffsetTimestampSchema,
    endedAt: v.nullable(OffsetTimestampSchema),
    /** Null when the attempts were lost to damage. */
    attempts: v.nullable(v.pipe(v.array(NestedAttemptSchema), v.nonEmpty())),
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

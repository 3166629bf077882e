import type {AdState, Entitlement, TrackingStatus} from '../../domain/adState';
import type {
  Attempt,
  Session,
  SessionRecord,
  SessionRun,
} from '../../domain/session';
import type {Settings} from '../../domain/settings';
import type {Stats} from '../../domain/statsSchema';

export interface HistorySummary {
  readonly stats: Stats;
  /** The newest 30 stored sessions, newest first. */
  readonly recentSessions: Session[];
}

export interface LearnerSnapshot extends HistorySummary {
  readonly settings: Settings;
  readonly activeRun: SessionRun | null;
  /** True when this call found an unparsable value and learner data was lost with it. */
  readonly hasDataLoss: boolean;
}

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/**
 * Calls run one at a time, in call order. A call that rejects has changed
 * nothing that a later call can see, so it can be repeated.
 */
export interface LearnerRepository {
  /** Must resolve before any other method is called. */
  loadSnapshot(): Promise<LearnerSnapshot>;
  updateSettings(changes: Partial<Settings>): Promise<Settings>;
  /**
   * Stores a new, advanced or ended run in one atomic write, with the stats of
   * its new attempts. A run with a new id abandons the stored active run.
   */
  saveRun(run: SessionRun): Promise<HistorySummary>;
  /** `indexes` count from the oldest session. The result keeps their order. */
  readSessions(indexes: readonly number[]): Promise<Session[]>;
  /** Resolves with null when the stored attempts are damaged. */
  readAttempts(sessionId: string): Promise<Attempt[] | null>;
  readAllRecords(onProgress: ProgressListener): Promise<SessionRecord[]>;
  importRecords(
    records: readonly SessionRecord[],
    onProgress: ProgressListener,
  ): Promise<LearnerSnapshot>;
  resetData(): Promise<LearnerSnapshot>;
}

export interface AdStateRepository {
  loadAdState(): Promise<AdState>;
  saveEntitlement(entitlement: Entitlement): Promise<void>;
  saveTrackingStatus(trackingStatus: TrackingStatus): Promise<void>;
}

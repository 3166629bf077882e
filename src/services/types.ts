import type {ComponentType} from 'react';
import type {TrackingStatus} from '../domain/adState';
import type {Account, Edition, Question, Topic} from '../domain/content';
import type {RandomSource} from '../domain/random';
import type {Language} from '../i18n/language';

/** The part of an AsyncStorage database that the app uses. */
export interface KeyValueDatabase {
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Atomic: either every entry is written or none is. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export interface Storage {
  readonly adState: KeyValueDatabase;
  readonly learnerData: KeyValueDatabase;
}

export type AdEvent = 'loaded' | 'failed' | 'hidden';

export interface AdBanner {
  /** Resolves with `notAsked` when the provider shows no prompt. */
  requestConsent(): Promise<TrackingStatus>;
  /** Requests an ad. The outcome arrives as an event, or never. */
  load(options: {readonly isTrackingAllowed: boolean}): void;
  /** Returns the function that removes `listener`. */
  addListener(listener: (event: AdEvent) => void): () => void;
  /** Draws the loaded ad. */
  readonly BannerView: ComponentType;
}

export type PurchaseResult = 'success' | 'cancelled' | 'unavailable';

export interface Billing {
  /** The store's localized price text, or null when the store is unavailable. */
  getPrice(): Promise<string | null>;
  buy(productId: string): Promise<PurchaseResult>;
  /** Resolves with `cancelled` when nothing is owned. */
  restore(): Promise<PurchaseResult>;
}

export type SoundName = 'place' | 'correct' | 'incorrect' | 'timeout';

export interface SoundPlayer {
  playSound(name: SoundName): void;
}

export interface PickedFile {
  readonly byteCount: number;
  readText(): Promise<string>;
}

/** Both methods reject when the platform reports a failure. */
export interface BackupFiles {
  saveFile(fileName: string, text: string): Promise<'saved' | 'cancelled'>;
  /** Resolves with null when the learner cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface Locale {
  getLanguage(): Language;
}

export interface Clock {
  getCurrentDate(): Date;
  /** Milliseconds from an arbitrary origin, unaffected by changes to the device's clock. */
  getMonotonicTime(): number;
}

/** Each asset is validated on first use; invalid content throws `ContentError`. */
export interface QuestionBank {
  /** Returns the same array on every call with one `edition`. */
  listQuestions(edition: Edition): readonly Question[];
  listTopics(edition: Edition): readonly Topic[];
  /** Variant 0 of a question of either edition. */
  findQuestion(questionId: string): Question | undefined;
  /** Returns the same object on consecutive calls with the same arguments. */
  getVariant(questionId: string, variantIndex: number): Question;
  listAccounts(): readonly Account[];
  findAccount(nameJa: string): Account | undefined;
}

export interface Services {
  readonly storage: Storage;
  readonly questionBank: QuestionBank;
  readonly adBanner: AdBanner;
  readonly billing: Billing;
  readonly sound: SoundPlayer;
  readonly backupFiles: BackupFiles;
  readonly locale: Locale;
  readonly clock: Clock;
  readonly random: RandomSource;
  readonly generateId: () => string;
}

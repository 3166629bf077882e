import {
  countUtf8Bytes,
  exceedsByteCount,
  MAX_KEYS_PER_CALL,
  MAX_VALUE_BYTE_COUNT,
} from '../../src/services/storage/limits';
import type {KeyValueDatabase, Storage} from '../../src/services/types';

export type StoredValues = Record<keyof Storage, Record<string, string>>;

export interface StorageCall {
  readonly databaseName: keyof Storage;
  readonly method: keyof KeyValueDatabase;
  readonly keys: readonly string[];
  /** The UTF-8 size of the values read or written. */
  readonly byteCount: number;
}

export const FAULT_KINDS = ['fail', 'killBefore', 'killAfter'] as const;

export interface Fault {
  /**
   * `fail` rejects one call, which has no effect. A kill rejects every call
   * until `restartProcess`; with `killAfter`, the first of them takes effect.
   */
  readonly kind: (typeof FAULT_KINDS)[number];
  /** The number of matching calls that succeed first. */
  readonly skipCount?: number;
  readonly databaseName?: keyof Storage;
  readonly method?: keyof KeyValueDatabase;
}

export interface MemoryStorage extends Storage {
  /** Every call so far, including the rejected ones. */
  readonly calls: StorageCall[];
  /** Replaces the pending fault. Null cancels it. */
  injectFault(fault: Fault | null): void;
  isKilled(): boolean;
  /** Accepts calls again after a kill, and cancels the pending fault. */
  restartProcess(): void;
  /** Copies the stored values without recording a call. */
  dumpValues(): StoredValues;
}

/** A `Storage` that enforces the limits of AsyncStorage on Android. */
export function createMemoryStorage(
  initialValues: Partial<StoredValues> = {},
): MemoryStorage {
  const valuesByDatabase = {
    adState: new Map(Object.entries(initialValues.adState ?? {})),
    learnerData: new Map(Object.entries(initialValues.learnerData ?? {})),
  };
  const calls: StorageCall[] = [];
  let pendingFault: Fault | null = null;
  let isKilled = false;

  function consumeFault(call: StorageCall): Fault['kind'] | null {
    if (
      !pendingFault ||
      (pendingFault.method ?? call.method) !== call.method ||
      (pendingFault.databaseName ?? call.databaseName) !== call.databaseName
    ) {
      return null;
    }
    const {kind, skipCount = 0} = pendingFault;
    pendingFault =
      skipCount > 0 ? {...pendingFault, skipCount: skipCount - 1} : null;
    return pendingFault ? null : kind;
  }

  function createDatabase(databaseName: keyof Storage): KeyValueDatabase {
    const values = valuesByDatabase[databaseName];

    async function runCall<Result>(
      method: keyof KeyValueDatabase,
      entries: readonly (readonly [string, string | null])[],
      applyCall: () => Result,
    ): Promise<Result> {
      const call = {
        databaseName,
        method,
        keys: entries.map(([key]) => key),
        byteCount: entries.reduce(
          (sum, [, text]) => sum + countUtf8Bytes(text ?? ''),
          0,
        ),
      };
      calls.push(call);
      if (entries.length > MAX_KEYS_PER_CALL) {
        throw new RangeError(`${method} names ${entries.length} keys`);
      }
      const faultKind = isKilled ? 'killBefore' : consumeFault(call);
      if (faultKind === null) {
        return applyCall();
      }
      isKilled = faultKind !== 'fail';
      if (faultKind === 'killAfter') {
        applyCall();
      }
      throw new Error(
        `Injected fault ${faultKind} in ${databaseName}.${method}`,
      );
    }

    return {
      getMany(keys) {
        const entries = keys.map(
          key => [key, values.get(key) ?? null] as const,
        );
        return runCall('getMany', entries, () => Object.fromEntries(entries));
      },
      setMany(texts) {
        const entries = Object.entries(texts);
        return runCall('setMany', entries, () => {
          for (const [key, text] of entries) {
            if (exceedsByteCount(text, MAX_VALUE_BYTE_COUNT)) {
              throw new RangeError(
                `${key} exceeds ${MAX_VALUE_BYTE_COUNT} bytes`,
              );
            }
          }
          entries.forEach(([key, text]) => values.set(key, text));
        });
      },
      removeMany: keys =>
        runCall(
          'removeMany',
          keys.map(key => [key, null]),
          () => keys.forEach(key => values.delete(key)),
        ),
      // Sorted, so that no caller can rely on insertion order.
      getAllKeys: () =>
        runCall('getAllKeys', [], () => [...values.keys()].sort()),
      clear: () => runCall('clear', [], () => values.clear()),
    };
  }

  return {
    adState: createDatabase('adState'),
    learnerData: createDatabase('learnerData'),
    calls,
    injectFault(fault) {
      pendingFault = fault;
    },
    isKilled: () => isKilled,
    restartProcess() {
      isKilled = false;
      pendingFault = null;
    },
    dumpValues: () => ({
      adState: Object.fromEntries(valuesByDatabase.adState),
      learnerData: Object.fromEntries(valuesByDatabase.learnerData),
    }),
  };
}

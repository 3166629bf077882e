import * as v from 'valibot';
import type {KeyValueDatabase} from '../types';
import {processInBatches} from './batches';

/** Stored texts by key. */
export type Entries = Record<string, string>;

interface ValueParser {
  /** Returns undefined when the value of `key` is missing or damaged. */
  parseValue<Value>(
    texts: Record<string, string | null>,
    key: string,
    schema: v.GenericSchema<unknown, Value>,
  ): Value | undefined;
  /** The texts that `parseValue` found unparsable or invalid. */
  readonly damagedEntries: Entries;
}

export function createValueParser(): ValueParser {
  const damagedEntries: Entries = {};
  return {
    damagedEntries,
    parseValue(texts, key, schema) {
      const text = texts[key];
      if (typeof text !== 'string') {
        return undefined;
      }
      const result = v.safeParse(
        v.pipe(v.string(), v.parseJson(), schema),
        text,
        {abortEarly: true},
      );
      if (result.success) {
        return result.output;
      }
      damagedEntries[key] = text;
      return undefined;
    },
  };
}

/** Copies each text to `corrupt:<key>:<copyIndex>`, keeping earlier copies. */
export async function copyDamagedEntries(
  database: KeyValueDatabase,
  damagedEntries: Entries,
): Promise<void> {
  const entries = Object.entries(damagedEntries);
  if (entries.length === 0) {
    return;
  }
  const storedKeys = new Set(await database.getAllKeys());
  const copies = entries.map(([key, text]) => {
    let copyIndex = 0;
    while (storedKeys.has(`corrupt:${key}:${copyIndex}`)) {
      copyIndex += 1;
    }
    return [`corrupt:${key}:${copyIndex}`, text] as const;
  });
  await processInBatches(copies, batch =>
    database.setMany(Object.fromEntries(batch)),
  );
}

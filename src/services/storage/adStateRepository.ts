import type * as v from 'valibot';
import {EntitlementSchema, TrackingStatusSchema} from '../../domain/adState';
import type {KeyValueDatabase} from '../types';
import {copyDamagedEntries, createValueParser} from './storedValue';
import {createTaskQueue} from './taskQueue';
import type {AdStateRepository} from './types';

const ENTITLEMENT_KEY = 'v1:entitlement';
const TRACKING_STATUS_KEY = 'v1:trackingStatus';

export function createAdStateRepository(
  database: KeyValueDatabase,
): AdStateRepository {
  const enqueueTask = createTaskQueue();

  function replaceValue<Value>(
    key: string,
    schema: v.GenericSchema<unknown, Value>,
    value: Value,
  ): Promise<void> {
    return enqueueTask(async () => {
      const {parseValue, damagedEntries} = createValueParser();
      parseValue(await database.getMany([key]), key, schema);
      await copyDamagedEntries(database, damagedEntries);
      await database.setMany({[key]: JSON.stringify(value)});
    });
  }

  return {
    loadAdState: () =>
      enqueueTask(async () => {
        const {parseValue} = createValueParser();
        const texts = await database.getMany([
          ENTITLEMENT_KEY,
          TRACKING_STATUS_KEY,
        ]);
        return {
          entitlement:
            parseValue(texts, ENTITLEMENT_KEY, EntitlementSchema) ?? null,
          trackingStatus:
            parseValue(texts, TRACKING_STATUS_KEY, TrackingStatusSchema) ??
            'notAsked',
        };
      }),
    saveEntitlement: entitlement =>
      replaceValue(ENTITLEMENT_KEY, EntitlementSchema, entitlement),
    saveTrackingStatus: trackingStatus =>
      replaceValue(TRACKING_STATUS_KEY, TrackingStatusSchema, trackingStatus),
  };
}

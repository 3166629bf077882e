import * as v from 'valibot';
import {EDITIONS, LevelFilterSchema} from './content';
import {CountSchema, LocalDateSchema} from './primitives';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const EDITION_PREFERENCES = ['auto', ...EDITIONS] as const;

export const SettingsSchema = v.object({
  level: LevelFilterSchema,
  soundOn: v.boolean(),
  theme: v.picklist(THEME_PREFERENCES),
  edition: v.picklist(EDITION_PREFERENCES),
  usesKeypad: v.boolean(),
  examDate: v.nullable(LocalDateSchema),
  /** Unseen questions per day in the daily review, while no exam date is set. */
  dailyUnseenQuota: CountSchema,
});
export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  level: '3',
  soundOn: true,
  theme: 'system',
  edition: 'auto',
  usesKeypad: false,
  examDate: null,
  dailyUnseenQuota: 10,
};

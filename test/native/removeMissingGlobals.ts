// Deletes the built-ins that Node has and Hermes lacks. Import this module first.
const MISSING_PROPERTIES = [
  [globalThis, ['crypto', 'structuredClone', 'TextDecoder']],
  [
    Intl,
    ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter'],
  ],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
] as const;

for (const [owner, names] of MISSING_PROPERTIES) {
  for (const name of names) {
    delete owner[name];
  }
}

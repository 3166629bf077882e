import {createInstance, type i18n} from 'i18next';
import type {Language} from './language';
import {getTranslation} from './resources';

/**
 * Hermes has no `Intl.PluralRules`, so i18next applies the English rule to every
 * language there. Japanese strings therefore need `_one` as well as `_other`.
 */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  instance.init({
    lng: language,
    fallbackLng: false,
    resources: {[language]: {translation: getTranslation(language)}},
    initAsync: false,
    interpolation: {escapeValue: false},
  });
  return instance;
}

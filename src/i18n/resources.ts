import type {Language} from './language';
import * as backup from './strings/backup';
import * as calendar from './strings/calendar';
import * as common from './strings/common';
import * as drill from './strings/drill';
import * as errors from './strings/errors';
import * as feedback from './strings/feedback';
import * as glossary from './strings/glossary';
import * as history from './strings/history';
import * as home from './strings/home';
import * as notices from './strings/notices';
import * as questions from './strings/questions';
import * as settings from './strings/settings';
import * as setup from './strings/setup';
import * as summary from './strings/summary';

const SECTIONS = {
  backup,
  calendar,
  common,
  drill,
  errors,
  feedback,
  glossary,
  history,
  home,
  notices,
  questions,
  settings,
  setup,
  summary,
};

export type Translation = {
  [Name in keyof typeof SECTIONS]: (typeof SECTIONS)[Name]['ja'];
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translation};
  }
}

export function getTranslation(language: Language): Record<string, object> {
  return Object.fromEntries(
    Object.entries(SECTIONS).map(([name, section]) => [
      name,
      section[language],
    ]),
  );
}

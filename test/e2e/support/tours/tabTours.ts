import {readFileSync} from 'node:fs';
import {
  LARGEST_QUESTION_ID,
  pickFile,
  searchForQuestion,
} from '../sceneActions';
import type {Tour} from './tour';

const LONGEST_ACCOUNT_NAME = '非支配株主に帰属する当期純利益';

export const TAB_TOURS: Record<string, Tour> = {
  'first-launch': async (app, visitScene) => {
    await app.launchApp();
    await visitScene('home', 'ad-banner');
    await app.tapElements('level-both');
    for (const [mode, sceneName] of Object.entries({
      standard: 'setup-standard',
      timeAttack: 'setup-time-attack',
      weakness: 'setup-weakness-empty',
      dailyReview: 'setup-daily-review',
      mockExam: 'setup-mock',
    })) {
      await app.tapElements(`mode-${mode}`);
      await visitScene(sceneName, 'start-session');
      await app.tapElements('navigate-back');
    }
    await app.tapElements('mode-standard', 'topics-none');
    await visitScene('setup-no-topics', 'planned-count');
    await app.tapElements('navigate-back', 'tab-history');
    await visitScene('history-empty', 'history-empty');
  },

  history: async (app, visitScene) => {
    await app.launchWithHistory(300, {ads: 'failed'});
    await app.tapElements(
      'exam-date',
      'exam-calendar-next-month',
      'exam-calendar-day-2027-02-28',
      'dialog-confirm',
      'exam-date',
    );
    await visitScene('exam-date-dialog', 'clear-exam-date');
    await app.launchApp({ads: 'failed'});
    await visitScene('home', 'exam-countdown');
    await app.tapElements('mode-weakness');
    await visitScene('setup-weakness', 'qualifying-count');
    await app.tapElements('navigate-back', 'tab-history');
    await visitScene('overview', 'accuracy-chart');
    await app.tapElements('study-calendar-day-2027-01-27');
    await visitScene('calendar', 'selected-day');
    await app.getElement('confused-pairs').scrollIntoViewIfNeeded();
    await visitScene('confused-pairs', 'confused-pairs');
    await app
      .getElement(/^session-row-/)
      .first()
      .tap();
    await visitScene('session-detail', 'attempt-row-0');
    await app.tapElements('attempt-row-0');
    await visitScene('attempt-detail', 'explanation');
  },

  questions: async (app, visitScene) => {
    const searchField = app.getElement('question-search');
    await app.launchWithHistory(300, {ads: 'failed'});
    await app.tapElements('tab-questions');
    await visitScene('list', 'question-list');
    await searchField.fill('zzz');
    await visitScene('list-empty', 'questions-empty');
    await app.tapElements('view-glossary');
    await visitScene('glossary-empty', 'glossary-empty');
    await app.tapElements('show-all-accounts');
    await visitScene('glossary', 'account-row-現金');
    await app.tapElements('account-row-現金');
    await visitScene('account-detail', 'account-definition');
    await app.tapElements('navigate-back');
    await searchField.fill(LONGEST_ACCOUNT_NAME);
    await app.tapElements(`account-row-${LONGEST_ACCOUNT_NAME}`);
    await visitScene('account-detail-longest', 'account-definition');
    await app.tapElements('navigate-back', 'view-questions');
    await searchForQuestion(app, LARGEST_QUESTION_ID);
    await app.tapElements(`question-row-${LARGEST_QUESTION_ID}`);
    await visitScene('question-detail', 'practice-question');
  },

  settings: async (app, visitScene) => {
    const backupText = readFileSync('test/fixtures/backup-v1.json', 'utf8');
    await app.launchApp();
    await app.tapElements('tab-settings');
    await visitScene('overview', 'sound-toggle');
    await app.tapElements('export-backup');
    await visitScene('export-empty-dialog', 'dialog-cancel');
    await app.tapElements('dialog-cancel');
    await pickFile(app, 'import-backup', backupText.slice(0, 500));
    await visitScene('import-failed-dialog', 'dialog-confirm');
    await app.tapElements('dialog-cancel');
    await pickFile(app, 'import-backup', backupText);
    await visitScene('import-dialog', 'dialog-confirm');
    await app.tapElements('dialog-confirm');
    await visitScene('imported-dialog', 'dialog-cancel');
    await app.tapElements('dialog-cancel', 'export-backup');
    await visitScene('exported-dialog', 'dialog-cancel');
    await app.tapElements('dialog-cancel', 'reset-history');
    await visitScene('reset-dialog', 'dialog-confirm');
    await app.tapElements(
      'dialog-cancel',
      'open-licenses',
      'license-row-Noto Sans JP',
    );
    await visitScene('licenses', 'license-text');
    await app.tapElements('navigate-back', 'buy-ad-removal');
    await visitScene('ads-removed', 'ads-removed');
  },
};

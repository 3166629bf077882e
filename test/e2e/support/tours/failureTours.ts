import type {Tour} from './tour';

/** Runs in the page. */
function failStorageCalls() {
  IDBDatabase.prototype.transaction = () => {
    throw new Error('Injected storage failure');
  };
}

export const FAILURE_TOURS: Record<string, Tour> = {
  failures: async (app, visitScene) => {
    const {page} = app;
    const sessionRows = app.getElement(/^session-row-/);
    await app.launchWithHistory(40, {ads: 'failed', billing: 'unavailable'});
    await page.evaluate(async () => {
      const {learnerData} = window.preview.services.storage;
      const keys = await learnerData.getAllKeys();
      await learnerData.setMany(
        Object.fromEntries(
          keys.filter(key => key.includes(':attempts:')).map(key => [key, '{']),
        ),
      );
    });
    await app.tapElements('tab-history');
    await sessionRows.first().tap();
    await visitScene('session-damaged', 'attempts-damaged');
    await app.tapElements('navigate-back');
    await page.evaluate(failStorageCalls);
    await sessionRows.last().tap();
    await visitScene('session-read-error', 'attempts-read-error');
    await app.tapElements('navigate-back', 'tab-settings', 'sound-toggle');
    await visitScene('save-error', 'notice');

    await app.launchApp({ads: 'failed', billing: 'unavailable'});
    await app.tapElements('tab-settings', 'buy-ad-removal');
    await visitScene('store-unavailable', 'notice');

    await page.evaluate(() => {
      // React logs each error that a boundary catches.
      console.error = () => {};
      window.preview.services.questionBank.listQuestions = () => {
        throw new Error('Injected render failure');
      };
    });
    await app.tapElements('tab-questions');
    await visitScene('crash', 'error-crash');

    await page.addInitScript(failStorageCalls);
    await page.reload();
    await visitScene('launch-error', 'error-storage');
  },
};

import {expect, test as baseTest} from '@playwright/test';
import {AppDriver, START_TIME} from './AppDriver';

export {expect};

/** Every test also fails on a console error, a console warning or an uncaught error. */
export const test = baseTest.extend<{app: AppDriver}>({
  app: async ({page}, runTest) => {
    const problems: string[] = [];
    page.on('pageerror', error => problems.push(error.stack ?? error.message));
    page.on('console', message => {
      if (['error', 'warning'].includes(message.type())) {
        problems.push(message.text());
      }
    });
    // The real date would change the edition, and midnight would reset today's counts.
    await page.clock.install({time: START_TIME});
    await runTest(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});

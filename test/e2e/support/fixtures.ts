import {expect, test as baseTest} from '@playwright/test';
import {AppDriver} from './AppDriver';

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
    await runTest(new AppDriver(page));
    expect(problems).toEqual([]);
  },
});

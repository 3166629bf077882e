import type {Page} from '@playwright/test';
import {createPointer} from './support/dragCard';
import {expect, test} from './support/fixtures';
import {installRenderProbe} from './support/renderProbe';

function takeRenderedTestIds(page: Page) {
  return page.evaluate(() => window.renderProbe.takeRenderedTestIds());
}

test.beforeEach(({page}) => page.addInitScript(installRenderProbe));

test('placing a card re-renders only what changes', async ({app, page}) => {
  await app.launchApp();
  await app.practiceQuestion('merchandise-cash-sale');
  await takeRenderedTestIds(page);

  await app.tapElements('account-card-現金');

  await expect(app.getElement('use-count')).toHaveText('1');
  expect(await takeRenderedTestIds(page)).toEqual([
    'account-slot-debit-0',
    'account-slot-debit-1',
    'account-card-現金',
    'use-count',
    'board-announcement',
  ]);
});

test('a drag causes no React commit while the finger moves', async ({
  app,
  page,
}) => {
  const getCommitCount = () =>
    page.evaluate(() => window.renderProbe.commitCount);
  await app.launchApp();
  await app.practiceQuestion('merchandise-cash-sale');
  const pointer = await createPointer(app, 'touch');
  await pointer.pressAt(await app.getCenter('account-card-現金'));
  await pointer.moveTo(await app.getCenter('balance-bar'));
  await expect(app.getElement('dragged-card')).toBeVisible();
  const commitCount = await getCommitCount();

  await pointer.moveTo(await app.getCenter('account-slot-debit-1'));
  await pointer.moveTo(await app.getCenter('account-slot-credit-0'));

  expect(await getCommitCount()).toBe(commitCount);
  await pointer.releasePointer();
  await expect.poll(getCommitCount).toBeGreaterThan(commitCount);
});

test('a tick re-renders only the countdown', async ({app, page}) => {
  await app.launchWithPausedClock();
  await app.startSession('timeAttack');
  // Lets the layout callbacks of the screen change run first.
  await app.getElement('check-balance').tap({trial: true});
  await page.clock.runFor(500);
  await takeRenderedTestIds(page);

  await page.clock.runFor(3000);

  await expect(app.getElement('countdown')).toHaveText('17');
  expect(await takeRenderedTestIds(page)).toEqual(['countdown']);
});

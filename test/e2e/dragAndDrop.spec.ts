import type {AppDriver} from './support/AppDriver';
import {createPointer, dragCard} from './support/dragCard';
import {expect, test} from './support/fixtures';

function expectSlot(app: AppDriver, testId: string, content: string) {
  return expect(app.getElement(testId)).toHaveAccessibleName(
    new RegExp(`: ${content}$`),
  );
}

test.beforeEach(async ({app}) => {
  await app.launchApp();
  await app.practiceQuestion('merchandise-cash-sale');
});

test('a drop on a filled slot replaces its card', async ({app}) => {
  await app.tapElements('account-card-現金');
  await dragCard(app, 'account-card-売上', 'account-slot-debit-0');

  await expectSlot(app, 'account-slot-debit-0', '売上');
  await expect(app.getElement('use-count')).toHaveCount(1);
});

for (const pointerType of ['touch', 'mouse'] as const) {
  test(`a placed card swaps with its target by ${pointerType}`, async ({
    app,
  }) => {
    await app.tapElements(
      'account-card-売上',
      'side-credit',
      'account-card-現金',
    );
    await dragCard(
      app,
      'account-slot-debit-0',
      'account-slot-credit-0',
      pointerType,
    );

    await expectSlot(app, 'account-slot-debit-0', '現金');
    await expectSlot(app, 'account-slot-credit-0', '売上');
  });
}

test('a drop on the wrong kind of slot fills the matching slot of that line', async ({
  app,
}) => {
  await dragCard(app, 'amount-card-50000', 'account-slot-credit-1');

  await expectSlot(app, 'amount-slot-credit-1', '50,000');
  await expectSlot(app, 'account-slot-credit-1', 'empty');
});

test('a drop outside the board changes nothing', async ({app}) => {
  await app.tapElements('account-card-現金');
  await dragCard(app, 'account-card-売上', 'transaction-text');
  await dragCard(app, 'account-slot-debit-0', 'balance-bar', 'mouse');

  await expect(app.getElement('dragged-card')).toHaveCount(0);
  await expectSlot(app, 'account-slot-debit-0', '現金');
  await expect(app.getElement('use-count')).toHaveCount(1);
});

test('a dragged card follows the finger and highlights the slot under it', async ({
  app,
}) => {
  const target = await app.getCenter('account-slot-credit-1');
  const pointer = await createPointer(app, 'touch');
  await pointer.pressAt(await app.getCenter('account-card-売上'));
  await pointer.moveTo(target);

  await expect(app.getElement('drop-highlight')).toHaveCSS('opacity', '1');
  await expect.poll(() => app.getCenter('drop-highlight')).toEqual(target);
  await expect
    .poll(async () => (await app.getCenter('dragged-card')).x)
    .toBeCloseTo(target.x, 0);
});

test('on a small screen the active line scrolls into view and drops still land', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  const trayBox = await app.getElement('account-card-売上').boundingBox();
  for (let index = 0; index < 3; index++) {
    await app.tapElements('account-card-現金', 'amount-card-5000');
  }
  await expect(app.getElement('account-slot-debit-3')).toBeInViewport({
    ratio: 1,
  });
  expect(
    await app.getElement('board-viewport').evaluate(view => view.scrollTop),
  ).toBeGreaterThan(0);

  await dragCard(app, 'account-card-売上', 'account-slot-debit-3');

  await expectSlot(app, 'account-slot-debit-3', '売上');
  expect(await app.getElement('account-card-売上').boundingBox()).toEqual(
    trayBox,
  );
});

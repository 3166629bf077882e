import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {SIDES} from '../../src/domain/journal';
import {findSmallControls} from './support/findSmallControls';
import {expect, test} from './support/fixtures';
import {expectFocusedScreen, pressByKeyboard} from './support/keyboardActions';
import {runTour, TOURS} from './support/tours';

const PAGE_COLORS = {light: 'rgb(245, 245, 245)', dark: 'rgb(18, 18, 18)'};

async function applyColorScheme(page: Page, colorScheme: 'light' | 'dark') {
  await page.emulateMedia({colorScheme});
  await page.waitForFunction(
    color =>
      [...document.querySelectorAll('#root div')].some(
        view => getComputedStyle(view).backgroundColor === color,
      ),
    PAGE_COLORS[colorScheme],
  );
}

async function findSeriousViolations(page: Page) {
  // Legacy mode skips the extra page that axe opens for cross-origin frames.
  const {violations} = await new AxeBuilder({page})
    .options({resultTypes: ['violations']})
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.html} ${node.failureSummary}`),
    );
}

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(`${tourName}: each scene passes axe in both themes and has no control under 44×44`, async ({
    app,
    page,
  }) => {
    await runTour(app, tour, async sceneName => {
      expect.soft(await findSmallControls(page), sceneName).toEqual([]);
      for (const colorScheme of ['dark', 'light'] as const) {
        await applyColorScheme(page, colorScheme);
        expect
          .soft(
            await findSeriousViolations(page),
            `${sceneName}, ${colorScheme}`,
          )
          .toEqual([]);
      }
    });
  });
}

test.describe('by keyboard alone', () => {
  test.use({hasTouch: false});

  test('completes a ten-question drill', async ({app}) => {
    await app.launchApp();
    await pressByKeyboard(app, 'mode-standard', 'Enter');
    await expectFocusedScreen(app, 'mode-rules');
    await pressByKeyboard(app, 'start-session', 'Space');

    for (let position = 0; position < 10; position++) {
      await expectFocusedScreen(app, 'transaction-text');
      const {correctLines} = await app.readQuestion();
      const key = position % 2 === 0 ? 'Enter' : 'Space';
      for (const side of SIDES) {
        await pressByKeyboard(app, `side-${side}`, key);
        for (const {account, amount} of correctLines.filter(
          line => line.side === side,
        )) {
          await pressByKeyboard(app, `account-card-${account}`, key);
          await pressByKeyboard(app, `amount-card-${amount}`, key);
        }
      }
      await pressByKeyboard(app, 'submit-answer', key);
      await expectFocusedScreen(app, 'result-correct');
      await pressByKeyboard(app, 'next-question', key);
    }

    await expectFocusedScreen(app, 'summary-correct-count');
    await expect(app.getElement('summary-correct-count')).toHaveText('10 / 10');
    await pressByKeyboard(app, 'navigate-home', 'Enter');
    await expectFocusedScreen(app, 'mode-standard');
  });

  test('keeps the focus inside a dialog, and returns it on closing', async ({
    app,
    page,
  }) => {
    await app.launchApp();
    await pressByKeyboard(app, 'mode-standard', 'Enter');
    await pressByKeyboard(app, 'start-session', 'Enter');

    for (const closingKey of ['Escape', 'Enter', 'Space']) {
      await pressByKeyboard(app, 'leave-session', 'Enter');
      await expect(app.getElement('dialog-cancel')).toBeFocused();
      for (const testId of ['dialog-confirm', 'dialog-cancel']) {
        await page.keyboard.press('Tab');
        await expect(app.getElement(testId)).toBeFocused();
      }
      await page.keyboard.press(closingKey);
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(app.getElement('leave-session')).toBeFocused();
    }

    await page.keyboard.press('Enter');
    await pressByKeyboard(app, 'dialog-confirm', 'Enter');
    await expectFocusedScreen(app, 'mode-standard');
  });

  test('operates radios, checkboxes and switches with Space', async ({
    app,
    page,
  }) => {
    await app.launchApp();
    await pressByKeyboard(app, 'level-2', 'Space');
    await expect(app.getElement('level-2')).toBeChecked();

    await pressByKeyboard(app, 'mode-standard', 'Space');
    await pressByKeyboard(app, 'topic-leases', 'Space');
    await expect(app.getElement('topic-leases')).not.toBeChecked();
    await page.keyboard.press('Space');
    await expect(app.getElement('topic-leases')).toBeChecked();

    await pressByKeyboard(app, 'topics-all', 'Space');
    await page.keyboard.press('Shift+Tab');
    await page.keyboard.press('Space');
    await expect(page.getByRole('switch')).toBeChecked();
  });
});

import {expect} from '@playwright/test';
import type {AppDriver} from './AppDriver';

const MAX_TAB_COUNT = 60;

/** Moves the focus with Tab or Shift+Tab, checks its ring, and presses `key`. */
export async function pressByKeyboard(
  app: AppDriver,
  testId: string,
  key: 'Enter' | 'Space',
) {
  const {keyboard} = app.page;
  const control = app.getElement(testId);
  await expect(control).toBeEnabled();
  const handle = (await control.elementHandle())!;
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    const tabKey = await handle.evaluate(element => {
      const elements = [...document.querySelectorAll('*')];
      const offset =
        elements.indexOf(element) - elements.indexOf(document.activeElement!);
      return offset !== 0 && (offset > 0 ? 'Tab' : 'Shift+Tab');
    });
    if (!tabKey) {
      break;
    }
    await keyboard.press(tabKey);
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  await expect(control).toHaveCSS('outline-style', 'solid');
  await keyboard.press(key);
}

/** The focus is on the screen that shows `testId`, and has not fallen back to the document. */
export async function expectFocusedScreen(app: AppDriver, testId: string) {
  await expect(
    app.page.locator('#root :focus').getByTestId(testId),
  ).toBeVisible();
}

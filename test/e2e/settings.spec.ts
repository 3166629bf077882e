import AxeBuilder from '@axe-core/playwright';
import {entries} from '../../src/assets/licenses.json';
import {expect, test} from './support/fixtures';

const CARD_COLORS = {light: 'rgb(255, 255, 255)', dark: 'rgb(30, 30, 30)'};

test('overrides the device theme, also after a restart', async ({
  app,
  page,
}) => {
  const expectTheme = (theme: keyof typeof CARD_COLORS) =>
    expect(app.getElement('disclaimer')).toHaveCSS(
      'background-color',
      CARD_COLORS[theme],
    );
  await app.launchApp();
  await app.tapElements('tab-settings', 'theme-dark');
  await expectTheme('dark');

  await app.launchApp();
  await app.tapElements('tab-settings');
  await expectTheme('dark');

  await app.tapElements('theme-system');
  await expectTheme('light');
  await page.emulateMedia({colorScheme: 'dark'});
  await expectTheme('dark');
  await app.tapElements('theme-light');
  await expectTheme('light');
});

test('switches the questions with the edition and keeps the history', async ({
  app,
  page,
}) => {
  const removedId = 'cash-and-deposits-check-received';
  await page.clock.setSystemTime('2027-01-07T09:00:00+09:00');
  await app.launchApp();
  await app.practiceQuestion(removedId);
  await app.answerQuestion();
  await app.launchApp();

  await app.tapElements('tab-settings', 'edition-2027', 'tab-questions');
  await expect(
    app.getElement('question-row-merchandise-perpetual-purchase'),
  ).toBeVisible();
  await expect(app.getElement(`question-row-${removedId}`)).toBeHidden();
  await app.tapElements('tab-history');
  await expect(app.getElement(/^session-row-/)).toContainText('1 / 1');

  await app.tapElements('tab-settings', 'edition-2022');
  await expect(app.getElement('edition-2022')).toBeChecked();
  await page.clock.setSystemTime('2027-04-01T09:00:00+09:00');
  await app.launchApp();
  await app.tapElements('tab-questions');
  await expect(app.getElement(`question-row-${removedId}`)).toBeVisible();
});

test('shows the license of a font and of the last package', async ({app}) => {
  await app.launchApp();
  await app.tapElements(
    'tab-settings',
    'open-licenses',
    'license-row-Noto Sans JP',
  );
  await expect(app.getElement('license-text')).toContainText(
    'SIL Open Font License',
  );
  await app.tapElements('license-row-Noto Sans JP');

  const lastRow = app.getElement(`license-row-${entries.at(-1)!.name}`);
  await expect(async () => {
    await app
      .getElement('license-list')
      .evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(lastRow).toBeInViewport({timeout: 200});
  }).toPass({intervals: [0]});
  await lastRow.tap();

  await expect(app.getElement('license-text')).toContainText('Copyright');
});

test('has no WCAG violation in Settings', async ({app, page}) => {
  await page.setViewportSize({width: 390, height: 1800});
  await app.launchApp();
  await app.tapElements('tab-settings');
  await expect(app.getElement('buy-ad-removal')).toContainText('¥480');

  const {violations} = await new AxeBuilder({page})
    .withTags(['wcag2a', 'wcag2aa'])
    .analyze();

  expect(violations).toEqual([]);
});

import {readFileSync} from 'node:fs';
import type {AppDriver} from './support/AppDriver';
import {expect, test} from './support/fixtures';
import {pickFile} from './support/sceneActions';

async function exportBackup(app: AppDriver) {
  const downloadEvent = app.page.waitForEvent('download');
  await app.tapElements('tab-settings', 'export-backup');
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toBe('shiwakefuda-2027-01-07.json');
  await app.tapElements('dialog-cancel');
  return readFileSync(await download.path(), 'utf8');
}

async function readHistoryText(app: AppDriver, sessionCount: number) {
  await app.tapElements('tab-history');
  await expect(app.getElement(/^session-row-/)).toHaveCount(sessionCount);
  return app.getElement('history-list').ariaSnapshot();
}

test('gives back the same History after export, reset and import, and ignores a second import', async ({
  app,
  page,
}) => {
  // Tall enough for the virtualized list to render every session.
  await page.setViewportSize({width: 390, height: 2400});
  await app.launchWithHistory(300);
  const backupText = await exportBackup(app);
  const {sessions: expectedSessions} = JSON.parse(backupText);
  const sessionCount = expectedSessions.length;
  const expectedHistory = await readHistoryText(app, sessionCount);

  await app.tapElements(
    'tab-settings',
    'reset-history',
    'dialog-confirm',
    'tab-history',
  );
  await expect(app.getElement('history-empty')).toBeVisible();
  await app.tapElements('tab-settings');
  await pickFile(app, 'import-backup', backupText);
  await expect(app.getElement('backup-step')).toContainText(
    `${sessionCount}Sessions300Attempts`,
  );
  await app.tapElements('dialog-confirm');
  await expect(app.getElement('backup-step')).toContainText(
    `${sessionCount}Sessions added300Attempts added`,
  );
  await app.tapElements('dialog-cancel');
  expect(await readHistoryText(app, sessionCount)).toBe(expectedHistory);

  await app.launchApp();
  await app.tapElements('tab-settings');
  await pickFile(app, 'import-backup', backupText);
  await app.tapElements('dialog-confirm');
  await expect(page.getByText('Nothing new to import')).toBeVisible();
  await app.tapElements('dialog-cancel');
  expect(await readHistoryText(app, sessionCount)).toBe(expectedHistory);
  expect(JSON.parse(await exportBackup(app)).sessions).toEqual(
    expectedSessions,
  );
});

test('exports neither the entitlement nor the tracking status', async ({
  app,
}) => {
  await app.launchWithHistory(10, {consent: 'denied'});
  await app.tapElements('tab-settings', 'buy-ad-removal');
  await expect(app.getElement('ads-removed')).toBeVisible();

  expect(await exportBackup(app)).not.toMatch(
    /adsRemoved|remove_ads|tracking|denied/,
  );
});

test('refuses a truncated file, then imports a re-indented one with a BOM and CRLF', async ({
  app,
}) => {
  const backupText = readFileSync('test/fixtures/backup-v1.json', 'utf8');
  const indentedText = JSON.stringify(JSON.parse(backupText), null, 2);
  await app.launchApp();
  await app.tapElements('tab-settings');

  await pickFile(app, 'import-backup', backupText.slice(0, 500));
  await expect(app.getElement('backup-step')).toContainText('cut short');
  await pickFile(
    app,
    'dialog-confirm',
    `\ufeff${indentedText.replaceAll('\n', '\r\n')}`,
  );
  await app.tapElements('dialog-confirm', 'dialog-cancel');

  const listIds = (text: string) => text.match(/"id":"[^"]+"/g);
  expect(listIds(await exportBackup(app))).toEqual(listIds(backupText));
});

import {rm} from 'node:fs/promises';
import path from 'node:path';
import type {Page} from '@playwright/test';
import {emulateLargeTextPhone} from '../../test/e2e/support/emulatePhone';
import {test} from '../../test/e2e/support/fixtures';
import {runTour, TOURS} from '../../test/e2e/support/tours';

/** Covers a card's release fade, and a virtualized list's next batch of rows. */
const RENDER_DELAY_MS = 250;

async function waitUntilIdle(page: Page): Promise<void> {
  await page.evaluate(async delayMs => {
    await new Promise(requestAnimationFrame);
    await new Promise(resolve => setTimeout(resolve, delayMs));
    await new Promise(requestAnimationFrame);
  }, RENDER_DELAY_MS);
}

/** Runs in the page. An open dialog hides the page behind it. */
function findScrollView(): Element | undefined {
  const root = document.querySelector('[aria-modal=true]') ?? document;
  return [...root.querySelectorAll('div')].find(
    view =>
      view.scrollTop === 0 &&
      view.scrollHeight > view.clientHeight &&
      getComputedStyle(view).overflowY === 'auto' &&
      !view.closest('[aria-hidden=true]'),
  );
}

/** Captures the end of a page that overflows and is at its top, then scrolls back. */
async function capturePageEnd(page: Page, filePath: string): Promise<void> {
  const scrollView = (await page.evaluateHandle(findScrollView)).asElement();
  if (!scrollView) {
    return;
  }
  await scrollView.evaluate(async (view, delayMs) => {
    while (view.scrollTop + view.clientHeight < view.scrollHeight - 1) {
      view.scrollTop = view.scrollHeight;
      await new Promise(resolve => setTimeout(resolve, delayMs));
    }
  }, RENDER_DELAY_MS);
  await page.screenshot({path: filePath});
  await scrollView.evaluate(view => {
    view.scrollTop = 0;
  });
}

for (const [tourName, tour] of Object.entries(TOURS)) {
  test(tourName, async ({app, page}, {project}) => {
    const outputDirectory = path.join(
      'build/screenshots',
      project.name,
      tourName,
    );
    await rm(outputDirectory, {recursive: true, force: true});
    if (project.metadata.insets) {
      await emulateLargeTextPhone(page, project.metadata.insets);
    }
    await runTour(app, tour, async sceneName => {
      const basePath = path.join(outputDirectory, sceneName);
      await waitUntilIdle(page);
      await page.screenshot({path: `${basePath}.png`});
      await capturePageEnd(page, `${basePath}.end.png`);
    });
  });
}

import type {Page} from '@playwright/test';

/** Describes each visible text that is cut off or leaves its control, and each amount that wraps. */
export function findLayoutFaults(page: Page) {
  return page.evaluate(() => {
    const faults: string[] = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
      const text = walker.currentNode.textContent!.trim();
      const element = walker.currentNode.parentElement!;
      if (
        !text ||
        !element.checkVisibility() ||
        element.closest('[aria-live=polite], [data-testid=use-count]')
      ) {
        continue;
      }
      const range = document.createRange();
      range.selectNode(walker.currentNode);
      const textBox = range.getBoundingClientRect();
      const elementBox = element.getBoundingClientRect();
      const limitBox = (
        element.closest('button') ?? document.body
      ).getBoundingClientRect();
      if (
        textBox.left < limitBox.left ||
        textBox.right > limitBox.right ||
        elementBox.top < limitBox.top ||
        elementBox.bottom > limitBox.bottom
      ) {
        faults.push(`"${text}" overflows`);
      }
      if (/^[\d,]+$/.test(text) && range.getClientRects().length > 1) {
        faults.push(`"${text}" wraps`);
      }
    }
    return faults;
  });
}

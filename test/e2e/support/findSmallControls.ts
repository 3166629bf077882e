import type {Page} from '@playwright/test';

const MIN_TOUCH_SIZE = 44;

/** Describes each visible control that is narrower or shorter than `MIN_TOUCH_SIZE`. */
export function findSmallControls(page: Page) {
  return page
    .locator(
      'a, button, input, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab]',
    )
    .filter({visible: true})
    .evaluateAll(
      (controls, minSize) =>
        controls.flatMap(control => {
          // A press anywhere on a switch's row toggles it.
          const target =
            control.role === 'switch'
              ? control.parentElement!.previousElementSibling!
              : control;
          const {width, height} = target.getBoundingClientRect();
          return Math.round(Math.min(width, height)) < minSize
            ? `${control.ariaLabel ?? control.textContent} is ${width}×${height}`
            : [];
        }),
      MIN_TOUCH_SIZE,
    );
}

import type {Page} from '@playwright/test';

export const LARGE_TEXT_SCALE = 1.3;

export interface SafeAreaInsets {
  readonly top: number;
  readonly bottom: number;
}

/** Phones with a status bar only, with Android's system bars, and with a notch and a home bar. */
export const PHONES = [
  {viewport: {width: 320, height: 568}, insets: {top: 20, bottom: 0}},
  {viewport: {width: 360, height: 640}, insets: {top: 24, bottom: 24}},
  {viewport: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
];

interface Fiber {
  readonly return: Fiber | null;
  readonly memoizedProps: {
    readonly allowFontScaling?: boolean;
    readonly maxFontSizeMultiplier?: number;
  } | null;
}

/**
 * Runs in the page. react-native-web ignores `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from each text element's React props.
 */
function installTextScaling(textScale: number) {
  const TEXT_SELECTOR = '[dir=auto], [dir=auto] span';
  const sheet = new CSSStyleSheet();
  const ruleKeys = new Set<string>();
  document.adoptedStyleSheets = [sheet];

  function getScale(element: HTMLElement) {
    let fiber: Fiber | null = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1];
    for (; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) {
        return 1;
      }
      if (props?.maxFontSizeMultiplier) {
        return Math.min(textScale, props.maxFontSizeMultiplier);
      }
    }
    return textScale;
  }

  function getRuleKey(element: HTMLElement) {
    const {fontSize, lineHeight} = getComputedStyle(element);
    const scale = getScale(element);
    const ruleKey = `${fontSize}/${lineHeight}*${scale}`;
    if (!ruleKeys.has(ruleKey)) {
      ruleKeys.add(ruleKey);
      sheet.insertRule(`[data-text-scale="${ruleKey}"] {
        font-size: calc(${fontSize} * ${scale}) !important;
        line-height: calc(${lineHeight} * ${scale}) !important;
      }`);
    }
    return ruleKey;
  }

  new MutationObserver(mutations => {
    const elements = mutations
      .flatMap(({target, addedNodes}) => [
        target,
        ...[...addedNodes].flatMap(node =>
          node instanceof Element ? [node, ...node.querySelectorAll('*')] : [],
        ),
      ])
      .filter(node => node instanceof HTMLElement)
      .filter(element => element.matches(TEXT_SELECTOR));
    elements.forEach(element => delete element.dataset.textScale);
    const elementKeys = elements.map(getRuleKey);
    elements.forEach((element, index) => {
      element.dataset.textScale = elementKeys[index];
    });
  }).observe(document, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style'],
  });
}

/** Applies `LARGE_TEXT_SCALE` and `insets` from the next launch on. */
export async function emulateLargeTextPhone(
  page: Page,
  insets: SafeAreaInsets,
) {
  const client = await page.context().newCDPSession(page);
  await client.send('Emulation.setSafeAreaInsetsOverride', {insets});
  await page.addInitScript(installTextScaling, LARGE_TEXT_SCALE);
}

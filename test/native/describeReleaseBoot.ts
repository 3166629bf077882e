// Must be first: it prepares the globals and the native modules.
import {bootApp} from './bootApp';
import {screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform, Switch} from 'react-native';
import {
  advanceTime,
  answerQuestion,
  pressElements,
  startSession,
} from '../app/actions';
import {startOscillator} from './fakeAudioModule';
import {storage} from './fakeSystemModules';

function getLoadedFilePlatforms() {
  return new Set(
    Object.keys(require.cache).flatMap(
      path => /\.(ios|android)\.\w+$/.exec(path)?.[1] ?? [],
    ),
  );
}

/** Defines the tests of index.js on a device that is set to Japanese. */
export function describeReleaseBoot(expectedPlatform: 'ios' | 'android') {
  describe(`index.js on ${expectedPlatform}`, () => {
    const logError = jest.spyOn(console, 'error');
    const logWarning = jest.spyOn(console, 'warn');

    beforeEach(async () => {
      jest.useFakeTimers({now: new Date(2027, 0, 7, 9)});
      await storage.learnerData.clear();
      await bootApp('index.js');
    });

    afterEach(() => {
      expect(logError).not.toHaveBeenCalled();
      expect(logWarning).not.toHaveBeenCalled();
    });

    it('stores an answer, and opens every tab without a banner after a restart', async () => {
      expect(Platform.OS).toBe(expectedPlatform);
      expect(Intl.PluralRules).toBeUndefined();
      expect(Object.keys(crypto)).toEqual(['getRandomValues']);

      await startSession('standard');
      await answerQuestion();
      // The sound starts after the next frame.
      await advanceTime(50);
      expect(screen.getByTestId('result-correct')).toBeVisible();
      expect(screen.queryByTestId('ad-banner')).toBeNull();
      expect(startOscillator).toHaveBeenCalled();
      expect(
        AccessibilityInfo.announceForAccessibilityWithOptions,
      ).toHaveBeenLastCalledWith(expect.stringMatching(/^正解/), {queue: true});
      await pressElements('leave-session', 'dialog-confirm');

      screen.unmount();
      await bootApp('index.js');

      for (const [tabId, testId, expectedText] of [
        ['tab-history', 'study-streak', '1日連続'],
        ['tab-questions', 'search-result-count', /^\d+問$/],
        ['tab-settings', 'buy-ad-removal', /広告/],
        ['tab-home', 'today-attempt-count', '1'],
      ] as const) {
        await pressElements(tabId);
        expect(screen.getByTestId(testId)).toHaveTextContent(expectedText);
        expect(screen.queryByTestId('ad-banner')).toBeNull();
      }
      expect(getLoadedFilePlatforms()).toEqual(new Set([expectedPlatform]));
    });

    it.each(['buy-ad-removal', 'restore-purchase'])(
      'reports the store as unavailable on %s, and grants nothing',
      async testId => {
        const expectedAdState = storage.dumpValues().adState;

        await pressElements('tab-settings', testId);

        expect(screen.getByTestId('notice')).toHaveTextContent(
          /ストアに接続できません/,
        );
        expect(screen.queryByTestId('ads-removed')).toBeNull();
        expect(storage.dumpValues().adState).toEqual(expectedAdState);
      },
    );

    // Testing Library's queries accept `aria-*` props that these native views ignore.
    it('passes native accessibility props to switches, slots and live text', async () => {
      await pressElements('mode-standard');
      expect(screen.UNSAFE_getByType(Switch).props).toHaveProperty(
        'accessibilityLabel',
      );
      expect(screen.getByTestId('planned-count')).toHaveProp(
        'accessibilityLiveRegion',
        'polite',
      );

      await pressElements('start-session');
      expect(screen.getByTestId('account-slot-debit-0')).toHaveProp(
        'accessibilityLabel',
        expect.stringContaining('借方'),
      );
      expect(screen.getByTestId('board-announcement')).toHaveProp(
        'accessibilityLiveRegion',
        'polite',
      );
    });
  });
}

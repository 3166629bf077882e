import {expect, type Page} from '@playwright/test';
import type {PreviewOptions} from '../../../dev/browser/previewOptions';
import {SIDES, swapSide, type JournalLine} from '../../../src/domain/journal';
import type {Mode} from '../../../src/domain/session';
import {findVariantByText} from '../../bundledQuestions';

export const START_TIME = '2027-01-07T08:00:00+09:00';
/** Longer than the double-tap interval, and too short to change the countdown. */
const READING_TIME_MS = 400;

/** Operates the app through its screens, as a learner does. */
export class AppDriver {
  private isClockPaused = false;

  constructor(readonly page: Page) {}

  /** Covered screens and inactive tabs stay mounted, so only visible elements match. */
  getElement(testId: string | RegExp) {
    return this.page.getByTestId(testId).filter({visible: true});
  }

  async tapElements(...testIds: string[]) {
    for (const testId of testIds) {
      await this.getElement(testId).tap();
    }
  }

  /** Also restarts the app: the stored data stays, as after a killed process. */
  async launchApp(options: PreviewOptions = {}) {
    const query = Object.entries({seed: 1, ...options})
      .map(([name, value]) => `${name}=${value}`)
      .join('&');
    await this.page.goto(`/?${query}`);
    await expect(this.getElement('mode-standard')).toBeVisible();
    await this.page.evaluate(() => document.fonts.ready);
  }

  /** Time then advances only through `page.clock`. */
  async launchWithPausedClock(options: PreviewOptions = {}) {
    await this.page.clock.install({time: START_TIME});
    await this.launchApp(options);
    await this.page.clock.pauseAt('2027-01-07T09:00:00+09:00');
    this.isClockPaused = true;
  }

  async launchWithHistory(attemptCount: number, options: PreviewOptions = {}) {
    await this.launchApp(options);
    await this.page.evaluate(
      count => window.preview.addSampleHistory(count),
      attemptCount,
    );
    await this.launchApp(options);
  }

  async setAppState(state: 'background' | 'active') {
    await this.page.evaluate(
      value => {
        Object.defineProperty(document, 'visibilityState', {
          value,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      state === 'active' ? 'visible' : 'hidden',
    );
  }

  async startSession(mode: Mode) {
    await this.tapElements(`mode-${mode}`, 'start-session');
    await expect(this.getElement('transaction-text')).toBeVisible();
  }

  async practiceQuestion(questionId: string) {
    await this.tapElements(
      'tab-questions',
      `question-row-${questionId}`,
      'practice-question',
    );
    await expect(this.getElement('transaction-text')).toBeVisible();
  }

  async readQuestion() {
    return findVariantByText(
      await this.getElement('transaction-text').innerText(),
    );
  }

  async typeAmount(amount: number) {
    await this.tapElements(
      ...[...String(amount)].map(digit => `keypad-${digit}`),
      'keypad-confirm',
    );
  }

  /** Fills an empty board, starting with the debit side active. */
  async enterLines(
    lines: readonly JournalLine[],
    input: 'cards' | 'keypad' = 'cards',
  ) {
    if (this.isClockPaused) {
      await this.page.clock.fastForward(READING_TIME_MS);
    }
    for (const side of SIDES) {
      if (side === 'credit') {
        await this.tapElements('side-credit');
      }
      const sideLines = lines.filter(line => line.side === side);
      for (const [index, {account, amount}] of sideLines.entries()) {
        await this.tapElements(`account-card-${account}`);
        if (input === 'cards') {
          await this.tapElements(`amount-card-${amount}`);
        } else {
          await this.tapElements(`amount-slot-${side}-${index}`);
          await this.typeAmount(amount);
        }
      }
    }
  }

  /** Submits the right entry or its reverse, and stops on Result Feedback. */
  async answerQuestion(isCorrect = true) {
    const question = await this.readQuestion();
    const {correctLines} = question;
    await this.enterLines(
      isCorrect ? correctLines : correctLines.map(swapSide),
    );
    await this.tapElements('submit-answer');
    await expect(
      this.getElement(isCorrect ? 'result-correct' : 'result-incorrect'),
    ).toBeVisible();
    return question;
  }

  /** Answers one question per entry of `results`, pressing Next after each. */
  async answerQuestions(results: readonly boolean[]) {
    const questions = [];
    for (const isCorrect of results) {
      questions.push(await this.answerQuestion(isCorrect));
      await this.tapElements('next-question');
    }
    return questions;
  }

  async getCenter(testId: string) {
    const box = (await this.getElement(testId).boundingBox())!;
    return {x: box.x + box.width / 2, y: box.y + box.height / 2};
  }
}

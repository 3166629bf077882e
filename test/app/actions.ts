import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, type AppStateStatus} from 'react-native';
import {swapSide, type JournalLine} from '../../src/domain/journal';
import type {Mode} from '../../src/domain/session';
import {findVariantByText} from '../bundledQuestions';

/** Advances the fake clock, and lets pending promises and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressElements(...testIds: string[]) {
  for (const testId of testIds) {
    fireEvent.press(screen.getByTestId(testId));
    await advanceTime();
  }
}

export async function setAppState(status: AppStateStatus) {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  const [, listener] = calls.findLast(([type]) => type === 'change')!;
  act(() => listener(status));
  await advanceTime();
}

export function startSession(mode: Mode) {
  return pressElements(`mode-${mode}`, 'start-session');
}

export function readQuestion() {
  return findVariantByText(
    screen.getByTestId('transaction-text').props.children,
  );
}

export function enterLines(lines: readonly JournalLine[]) {
  return pressElements(
    ...lines.flatMap(({side, account, amount}) => [
      `side-${side}`,
      `account-card-${account}`,
      `amount-card-${amount}`,
    ]),
  );
}

/** Submits the right entry or its reverse, and stops on Result Feedback. */
export async function answerQuestion(isCorrect = true) {
  const question = readQuestion();
  const {correctLines} = question;
  await enterLines(isCorrect ? correctLines : correctLines.map(swapSide));
  await pressElements('submit-answer');
  return question;
}

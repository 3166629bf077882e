/** Keeps `task` out of the frame that shows the learner's input. */
export function runAfterPaint(task: () => void): void {
  requestAnimationFrame(() => setTimeout(task, 0));
}

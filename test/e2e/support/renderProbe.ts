interface Fiber {
  readonly child: Fiber | null;
  readonly sibling: Fiber | null;
  readonly stateNode: unknown;
  readonly memoizedProps: unknown;
}

interface RenderProbe {
  commitCount: number;
  /** The test ids of the elements that React has rendered since the previous call. */
  takeRenderedTestIds(): string[];
}

declare global {
  interface Window {
    renderProbe: RenderProbe;
  }
}

/** Runs in the page before React loads, and observes it through the DevTools hook. */
export function installRenderProbe(): void {
  const roots = new Set<{current: Fiber}>();
  const propsByElement = new WeakMap<HTMLElement, unknown>();

  function collectTestIds(firstFiber: Fiber | null, testIds: string[]): void {
    for (let fiber = firstFiber; fiber; fiber = fiber.sibling) {
      const element = fiber.stateNode;
      if (element instanceof HTMLElement && element.dataset.testid) {
        if (propsByElement.get(element) !== fiber.memoizedProps) {
          testIds.push(element.dataset.testid);
        }
        propsByElement.set(element, fiber.memoizedProps);
      }
      collectTestIds(fiber.child, testIds);
    }
  }

  window.renderProbe = {
    commitCount: 0,
    takeRenderedTestIds() {
      const testIds: string[] = [];
      roots.forEach(root => collectTestIds(root.current, testIds));
      return testIds;
    },
  };
  Object.assign(window, {
    __REACT_DEVTOOLS_GLOBAL_HOOK__: {
      supportsFiber: true,
      inject: () => 1,
      onCommitFiberRoot(_rendererId: number, root: {current: Fiber}) {
        roots.add(root);
        window.renderProbe.commitCount += 1;
      },
    },
  });
}

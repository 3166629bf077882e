import type {ProgressListener} from './types';

/** Also the key count of one storage call, so it must not exceed `MAX_KEYS_PER_CALL`. */
const BATCH_SIZE = 100;

export function ignoreProgress(): void {}

/** Maps a step's progress onto the range from `start` to `end` of the whole task. */
export function scaleProgress(
  onProgress: ProgressListener,
  start: number,
  end: number,
): ProgressListener {
  return fraction => onProgress(start * (1 - fraction) + end * fraction);
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkSize: number,
): Item[][] {
  return Array.from({length: Math.ceil(items.length / chunkSize)}, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

/** Yields to the event loop between batches, so that progress can paint. */
export async function processInBatches<Item>(
  items: readonly Item[],
  processBatch: (batch: Item[]) => Promise<void> | void,
  onProgress: ProgressListener = ignoreProgress,
): Promise<void> {
  const batches = splitIntoChunks(items, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    if (index > 0) {
      onProgress(index / batches.length);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
    }
    await processBatch(batch);
  }
  onProgress(1);
}

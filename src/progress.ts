/**
 * How long work may run before the event loop gets a turn. Each turn costs a render
 * and up to a frame of waiting, so a slice of one frame can double the total time.
 */
const TIME_SLICE_MS = 50;
const BATCH_SIZE = 100;

export type ProgressListener = (fraction: number) => void;

/** Long work awaits this after each small step, with its progress from 0 to 1. */
export type ProgressReporter = (fraction: number) => Promise<void>;

/**
 * Once per time slice, the reporter calls `listener` and waits for a timer.
 * Nothing else lets a frame through: React Native runs `setImmediate` callbacks,
 * like promises, as microtasks.
 */
export function createProgressReporter(
  listener?: ProgressListener,
): ProgressReporter {
  let sliceStartTime = Date.now();
  return async fraction => {
    // The absolute value keeps slices short when the system clock is set back.
    if (Math.abs(Date.now() - sliceStartTime) >= TIME_SLICE_MS) {
      listener?.(fraction);
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  };
}

/** Returns a reporter for the step that spans `start` to `end` of the whole. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return fraction => reportProgress(start + fraction * (end - start));
}

/** Counts the items of a step that has `totalCount` of them. */
export type ProgressCounter = (completedCount: number) => Promise<void>;

export function createProgressCounter(
  reportProgress: ProgressReporter,
  totalCount: number,
): ProgressCounter {
  let count = 0;
  return completedCount => {
    count += completedCount;
    return reportProgress(count / Math.max(totalCount, 1));
  };
}

export async function processInBatches<Item>(
  items: readonly Item[],
  addProgress: ProgressCounter,
  processBatch: (batch: Item[], offset: number) => void | Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
    const batch = items.slice(offset, offset + BATCH_SIZE);
    await processBatch(batch, offset);
    await addProgress(batch.length);
  }
}

/** Work that yields between chunks, so that a caller can let the app draw. */
export type ChunkedTask<Result> = Generator<void, Result, void>;

const ITEMS_PER_CHUNK = 200;

export function* visitInChunks<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): ChunkedTask<void> {
  for (let index = 0; index < items.length; index++) {
    visitItem(items[index]);
    if ((index + 1) % ITEMS_PER_CHUNK === 0) {
      yield;
    }
  }
}

export function runSynchronously<Result>(task: ChunkedTask<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

const TIME_SLICE_MS = 25;

export function yieldToEventLoop(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

/** Runs task in slices between which touches and frames are handled. Resolves to undefined if signal aborts. */
export async function runInTimeSlices<Result>(
  task: ChunkedTask<Result>,
  signal: AbortSignal,
): Promise<Result | undefined> {
  let sliceStart = Date.now();
  while (!signal.aborted) {
    const step = task.next();
    if (step.done) {
      return step.value;
    }
    if (Date.now() - sliceStart >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStart = Date.now();
    }
  }
  return undefined;
}

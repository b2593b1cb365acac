const errorsByLoad = new WeakMap<Promise<void>, unknown>();

/**
 * Suspends the rendering component until load settles, and throws its error once it has failed.
 *
 * React's use() does not fit: React may replay the component after load resolves, and expects the same
 * use() call then, whereas a hook whose rows are in memory by that time makes none.
 */
export function suspendUntilLoaded(load: Promise<void>): never {
  throw errorsByLoad.has(load)
    ? errorsByLoad.get(load)
    : load.catch(error => errorsByLoad.set(load, error));
}

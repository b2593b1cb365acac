/** A Wednesday. */
const START_TIME = new Date('2027-03-10T10:00:00Z');

// React Native provides these, and its Jest preset does not. Each idle period is over at once.
Object.assign(globalThis, {
  requestIdleCallback: callback =>
    setTimeout(callback, 0, { timeRemaining: () => 0 }),
  cancelIdleCallback: handle => clearTimeout(handle),
});

function resetClock() {
  // Node's streams and Blob depend on the microtask queues.
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: [
      'nextTick',
      'queueMicrotask',
      'requestIdleCallback',
      'cancelIdleCallback',
    ],
  });
}

// Rows that a test file builds as it loads read the clock too.
resetClock();
// A new clock also drops the timers of the previous test's clients.
beforeEach(resetClock);

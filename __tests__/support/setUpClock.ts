/** A Wednesday. */
const START_TIME = new Date('2027-03-10T10:00:00Z');

function resetClock() {
  // Node's streams and Blob depend on the microtask queues.
  jest.useFakeTimers({
    now: START_TIME,
    doNotFake: ['nextTick', 'queueMicrotask'],
  });
}

// Rows that a test file builds as it loads read the clock too.
resetClock();
// A new clock also drops the timers of the previous test's clients.
beforeEach(resetClock);

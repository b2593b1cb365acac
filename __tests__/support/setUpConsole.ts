// React's development build captures a stack for each element, and Jest raises its depth from 10 to 100.
Error.stackTraceLimit = 10;

const logError = jest.spyOn(console, 'error');

// React reports its warnings, such as a missing key, through console.error.
afterEach(() => {
  const messages = logError.mock.calls.map(([message]) => message);
  logError.mockClear();
  expect(messages).toEqual([]);
});

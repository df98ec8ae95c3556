const { configure } = require('@testing-library/react-native');

configure({ asyncUtilTimeout: 15_000 });

// React's development build captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// The test renderer has no native views, and the bottom sheet warns about a list without a handle.
jest.spyOn(require('react-native'), 'findNodeHandle', 'get').mockReturnValue(() => 1);

// A warning from React or from a library fails the test that caused it.
beforeEach(() => {
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  const messages = [console.error, console.warn].flatMap(spy => spy.mock?.calls.splice(0) ?? []);
  expect(messages).toEqual([]);
});

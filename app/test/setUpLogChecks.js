// Fails a test that logs a programming error or writes an unexpected warning to the console.
// A test that expects console output replaces the method with `jest.spyOn`.

import { format } from 'node:util';

import { logError } from '@fiveline/client/logError.js';

jest.mock('@fiveline/client/logError.js');

const PROGRAMMING_ERROR_NAMES = ['TypeError', 'ReferenceError'];
// Whether an update falls outside `act` can depend on the machine's load, so it is only printed.
const ACT_WARNING_PATTERN = /not wrapped in act/;

const consoleErrors = [];

for (const methodName of ['error', 'warn']) {
  const writeMessage = console[methodName];
  console[methodName] = (...parameters) => {
    const message = format(...parameters);
    if (ACT_WARNING_PATTERN.test(message)) writeMessage(message);
    else consoleErrors.push(new Error(`Unexpected console.${methodName}: ${message}`));
  };
}

afterEach(() => {
  // Tests provoke the other failures that the app logs.
  const programmingErrors = logError.mock.calls
    .map(([, error]) => error)
    .filter((error) => PROGRAMMING_ERROR_NAMES.includes(error?.name));
  logError.mockClear();

  const [firstError] = [...programmingErrors, ...consoleErrors.splice(0)];
  if (firstError) throw firstError;
});

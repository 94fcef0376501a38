import { act } from '@testing-library/react-native';

const timerIds = [];
const { setTimeout: setNodeTimeout } = globalThis;

// Animations, toasts and lists update their state from timers that no test controls, so each timer
// runs inside `act`, as a press does. `waitFor` turns the act environment off while it polls.
function runTimer(callback, parameters) {
  if (globalThis.IS_REACT_ACT_ENVIRONMENT) act(() => void callback(...parameters));
  else callback(...parameters);
}

globalThis.setTimeout = (callback, delayMs, ...parameters) => {
  const timerId = setNodeTimeout(runTimer, delayMs, callback, parameters);
  timerIds.push(timerId);
  return timerId;
};

// The app has no shutdown, because a phone ends its process. Its timers must not outlive a test file.
afterAll(() => timerIds.forEach(clearTimeout));

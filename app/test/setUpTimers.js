import { act } from '@testing-library/react-native';

const timerIds = [];
const { setTimeout: setNodeTimeout } = globalThis;

// The testing library sets this global to `true` inside `act` and to `false` inside `waitFor`, then
// restores it. A third, truthy value therefore marks the time outside both.
const OUTSIDE_ACT = 'outsideAct';
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = OUTSIDE_ACT;
});

// Animations, toasts and lists update their state from timers that no test controls, so such a
// timer runs inside `act`, as a press does.
function runTimer(callback, parameters) {
  if (globalThis.IS_REACT_ACT_ENVIRONMENT === OUTSIDE_ACT) act(() => void callback(...parameters));
  else callback(...parameters);
}

globalThis.setTimeout = (callback, delayMs, ...parameters) => {
  const timerId = setNodeTimeout(runTimer, delayMs, callback, parameters);
  timerIds.push(timerId);
  return timerId;
};

// The app has no shutdown, because a phone ends its process. Its timers must not outlive a test file.
afterAll(() => timerIds.forEach(clearTimeout));

import { setAppState } from './test/reactNativeModules';

import { appLifecycle } from './appLifecycle';

test.each([
  ['active', 'active'],
  ['background', 'background'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
])('reports the native state %s as %s', (nativeState, expectedState) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  setAppState(nativeState);

  expect(listener).toHaveBeenCalledWith(expectedState);
  expect(appLifecycle.getState()).toBe(expectedState);
});

test('stops reporting after unsubscribing', () => {
  const listener = jest.fn();
  const unsubscribe = appLifecycle.subscribe(listener);

  unsubscribe();
  setAppState('background');

  expect(listener).not.toHaveBeenCalled();
});

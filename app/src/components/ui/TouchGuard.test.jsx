import { act, render, screen } from '@testing-library/react-native';

import TouchGuard from './TouchGuard';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('covers its parent for the length of a double tap', () => {
  render(<TouchGuard />);

  act(() => jest.advanceTimersByTime(300));

  expect(screen.root).toHaveStyle({ position: 'absolute', top: 0, bottom: 0 });
});

test('uncovers its parent afterwards', () => {
  render(<TouchGuard />);

  act(() => jest.runOnlyPendingTimers());

  expect(screen.toJSON()).toBeNull();
});

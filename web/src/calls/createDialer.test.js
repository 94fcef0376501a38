import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { expect, onTestFinished, test, vi } from 'vitest';

import { createDialer } from './createDialer.js';

const NUMBER = '48271';

/** An engine whose `placeWebCall` stays pending until the test settles it. */
function createStubEngine() {
  let call = null;
  let listener;
  const engine = {
    subscribe: (newListener) => (listener = newListener),
    getCall: () => call,
    endCall: vi.fn(),
    placeWebCall: vi.fn(
      () => new Promise((resolve, reject) => Object.assign(engine, { resolve, reject })),
    ),
    setCall(newCall) {
      call = newCall;
      listener(call);
    },
  };
  return engine;
}

function createTestDialer({ input = NUMBER, loadEngine } = {}) {
  const engine = createStubEngine();
  const ringback = {
    isPlaying: false,
    prepare: vi.fn(),
    start: () => (ringback.isPlaying = true),
    release: () => (ringback.isPlaying = false),
  };
  const dialer = createDialer({ loadEngine: loadEngine ?? (async () => engine), ringback });
  dialer.setInput(input);
  return { dialer, engine, ringback };
}

async function createDialingDialer() {
  const fixture = createTestDialer();
  const placement = fixture.dialer.placeCall();
  await vi.waitUntil(() => fixture.engine.resolve, { interval: 1 });
  fixture.engine.setCall({ state: 'ringing' });
  return { ...fixture, placement };
}

async function createRingingDialer() {
  const fixture = await createDialingDialer();
  fixture.engine.resolve();
  await fixture.placement;
  return fixture;
}

test.each(['4827', '482715', '48271x'])('places no call to %j', async (input) => {
  const { dialer, engine } = createTestDialer({ input });

  await dialer.placeCall();

  expect(engine.placeWebCall).not.toHaveBeenCalled();
});

test('prepares the ringback inside the gesture that places the call', () => {
  const { dialer, ringback } = createTestDialer();

  dialer.placeCall();

  expect(ringback.prepare).toHaveBeenCalledOnce();
});

test('places one call when Call is pressed twice', async () => {
  const { dialer, engine } = await createDialingDialer();

  await dialer.placeCall();

  expect(engine.placeWebCall.mock.calls).toEqual([[{ peerNumber: NUMBER }]]);
});

test('does not ring before the server has started the call', async () => {
  const { dialer, ringback } = await createDialingDialer();

  expect(dialer.getState()).toMatchObject({ pendingStep: 'dialing', call: null });
  expect(ringback.isPlaying).toBe(false);
});

test('plays the ringback while the call rings', async () => {
  const { ringback } = await createRingingDialer();

  expect(ringback.isPlaying).toBe(true);
});

test.each(['connecting', 'ended'])('stops the ringback once the call is %s', async (state) => {
  const { engine, ringback } = await createRingingDialer();

  engine.setCall({ state });

  expect(ringback.isPlaying).toBe(false);
});

test('keeps the number and reports the error when the server refuses the call', async () => {
  const { dialer, engine, placement } = await createDialingDialer();
  const error = new FivelineError(ERROR_CODES.numberNotInUse, 'webCall failed');

  engine.setCall(null);
  engine.reject(error);
  await placement;

  expect(dialer.getState()).toMatchObject({ input: NUMBER, error, call: null, pendingStep: null });
});

test('places no call that was cancelled while the engine loaded', async () => {
  const { dialer, engine } = createTestDialer();
  const placement = dialer.placeCall();

  dialer.cancelCall();
  await placement;

  expect(engine.placeWebCall).not.toHaveBeenCalled();
});

test('ignores the result of a cancelled attempt', async () => {
  const { dialer, engine, placement } = await createDialingDialer();

  dialer.cancelCall();
  engine.resolve();
  await placement;

  expect(dialer.getState()).toMatchObject({ call: null, pendingStep: null, error: null });
});

test('ends the call synchronously on reset', async () => {
  const { dialer, engine } = await createRingingDialer();

  dialer.reset();

  expect(engine.endCall).toHaveBeenCalledOnce();
});

test('keeps neither the number nor the call after a reset', async () => {
  const { dialer, engine } = await createRingingDialer();

  dialer.reset();
  engine.setCall({ state: 'ended' });

  expect(dialer.getState()).toMatchObject({ input: '', call: null });
});

test('reports an engine that fails to load while a call waits for it', async () => {
  const consoleError = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(() => consoleError.mockRestore());
  const { dialer } = createTestDialer({ loadEngine: () => Promise.reject(new TypeError()) });

  await dialer.placeCall();

  expect(dialer.getState()).toMatchObject({ hasLoadFailed: true, pendingStep: null, error: null });
});

// Vitest fixtures and steps for tests that run whole calls on fake timers.

import { test as baseTest, expect, vi } from 'vitest';

import { loadSodium } from '../../browser/loadSodium.js';
import { createTestNetwork } from './createTestNetwork.js';

export const sodium = await loadSodium();

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Vitest requires a destructuring pattern.
  async network({}, provide) {
    vi.useFakeTimers();
    const consoleError = vi.spyOn(console, 'error').mockImplementation(() => {});
    await provide(createTestNetwork(sodium));
    const loggedText = consoleError.mock.calls.join('\n');
    vi.restoreAllMocks();
    vi.useRealTimers();
    // Tests provoke the other failures that the engine logs.
    expect(loggedText).not.toMatch(/TypeError|ReferenceError/);
  },
  callerApp: ({ network }, provide) => provide(network.createPhone('11111')),
  calleeApp: ({ network }, provide) => provide(network.createPhone('22222')),
  webCaller: ({ network }, provide) => provide(network.createWebCaller()),
});

/** Advances the fake clock by `durationMs`, and runs all the work that is due by then. */
export const advanceTime = (durationMs) => vi.advanceTimersByTimeAsync(durationMs);
export const flushPendingWork = () => advanceTime(0);

export async function ringCallee(caller, callee) {
  await caller.dialPhone(callee);
  await flushPendingWork();
}

export async function acceptCall(callee) {
  await callee.engine.acceptCall();
  await flushPendingWork();
}

export async function endCall(client) {
  client.engine.endCall();
  await flushPendingWork();
}

export async function connectCall(caller, callee) {
  await ringCallee(caller, callee);
  await acceptCall(callee);
}

export async function setOnline(client, isOnline) {
  client.setOnline(isOnline);
  await flushPendingWork();
}

/** Delays the calls of `object[methodName]`. The returned function lets them proceed. */
export function deferMethod(object, methodName) {
  const method = object[methodName];
  let resume;
  const resumption = new Promise((resolve) => {
    resume = resolve;
  });
  object[methodName] = (...parameters) => resumption.then(() => method(...parameters));
  return () => {
    resume();
    return flushPendingWork();
  };
}

export function expectConnected(...clients) {
  for (const client of clients) {
    expect(client.getCall()).toMatchObject({ state: 'connected', isReconnecting: false });
    expect(client.webRtc.openMicrophones.size).toBe(1);
    expect(client.webRtc.remoteTrack).not.toBeNull();
  }
}

export function expectResourcesReleased({ webRtc }) {
  expect(webRtc.openMicrophones.size).toBe(0);
  expect(webRtc.remoteTrack).toBeNull();
  for (const connection of webRtc.peerConnections) {
    expect(connection.connectionState).toBe('closed');
  }
}

export function expectEnded(client, endReason) {
  expect(client.getCall()).toMatchObject({ state: 'ended', endReason });
  expectResourcesReleased(client);
}

export function getOpenDocumentPaths({ server }) {
  return [...server.documents].filter(([, data]) => data.state !== 'ended').map(([path]) => path);
}

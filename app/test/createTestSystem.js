import { loadSodium } from '@fiveline/client/browser/loadSodium.js';
import { createFakeRelay } from '@fiveline/client/calls/test/createFakeRelay.js';
import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { createFakeAdapters } from '@fiveline/dev/fakes/createFakeAdapters.js';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { createApp } from '../src/createApp';
import { selectHasNumber, selectOwnNumber } from '../src/store/identity/identitySlice';
import { createFakeBackend } from './createFakeBackend';
import { createFakeServer } from './createFakeServer';

const sqlJs = initSqlJs();
const runningPhones = new Set();

afterEach(() => runningPhones.forEach((phone) => phone.kill()));

/** Once `isKilled()` is true, every method of `adapter` does nothing and never resolves. */
function createKillableAdapter(adapter, isKilled) {
  const createKillableMethod =
    (name) =>
    (...parameters) =>
      isKilled() ? new Promise(() => {}) : adapter[name](...parameters);
  return new Proxy(adapter, {
    get: (target, name) =>
      typeof target[name] === 'function' && !/^(subscribe|on)/.test(name)
        ? createKillableMethod(name)
        : target[name],
  });
}

/** One fake server and relay, and any number of phones that run the real app without its UI. */
export async function createTestSystem() {
  const sodium = await loadSodium();
  const server = createFakeServer();
  const relay = createFakeRelay();

  /**
   * Starts the app. `options` go to `createFakeAdapters`, except `prepare`, which receives the
   * phone's `controls` and `network` before the app starts.
   */
  function launchPhone({ prepare, ...options } = {}) {
    let isKilled = false;
    const { backend, network } = createFakeBackend(server);
    const webRtc = relay.createWebRtc({ checkPermission: requestMicrophonePermission });
    const fakes = createFakeAdapters({ platform: Platform.OS, sqlJs, sodium, webRtc, ...options });
    const { adapters, controls } = fakes;

    async function requestMicrophonePermission() {
      if ((await adapters.permissions.requestPermission('microphone')) === 'granted') return;
      throw new FivelineError(ERROR_CODES.microphoneDenied, 'The microphone permission is denied');
    }

    function setOnline(isOnline) {
      network.setOnline(isOnline);
      webRtc.setOnline(isOnline);
      controls.setOnline(isOnline);
    }

    const makeKillable = (adapter) => createKillableAdapter(adapter, () => isKilled);
    prepare?.({ controls, network, setOnline });
    const { services, store } = createApp({
      ...adapters,
      backend: makeKillable(backend),
      storage: makeKillable(adapters.storage),
      secureStorage: makeKillable(adapters.secureStorage),
      images: makeKillable(adapters.images),
    });

    const phone = {
      services,
      store,
      controls,
      network,
      webRtc,
      setOnline,
      select: (selector, ...parameters) => selector(store.getState(), ...parameters),

      get number() {
        return phone.select(selectOwnNumber);
      },

      /** Stops the app from reaching its disk and the server, as if its process had ended. */
      kill() {
        isKilled = true;
        runningPhones.delete(phone);
        setOnline(false);
      },
    };
    runningPhones.add(phone);
    return phone;
  }

  /** Starts the app, and resolves once it has its number and has checked in. */
  async function startPhone(options) {
    const phone = launchPhone(options);
    await waitFor(
      () => {
        expect(phone.select(selectHasNumber)).toBe(true);
        expect(phone.network.getRequests('heartbeat')).not.toEqual([]);
      },
      { interval: 5 },
    );
    return phone;
  }

  /** Kills `phone` and starts the app again on its disk, without waiting for a connection. */
  async function relaunchPhone(phone, options) {
    phone.kill();
    const nextPhone = launchPhone({ disk: phone.controls.disk, ...options });
    await waitFor(() => expect(nextPhone.select(selectHasNumber)).toBe(true), { interval: 5 });
    return nextPhone;
  }

  return { server, relay, sodium, launchPhone, startPhone, relaunchPhone };
}

import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { DAY_MS } from '@fiveline/contract/limits.js';
import { createFakeDisk } from '@fiveline/dev/fakes/createFakeDisk.js';
import { waitFor } from '@testing-library/react-native';

import { createTestSystem } from '../../../test/createTestSystem';
import { selectClockOffsetMs, selectIdentity, selectNumberState } from './identitySlice';
import { releaseNumber, reserveNumber, startIdentity } from './identityThunks';

let system;

beforeEach(async () => {
  system = await createTestSystem();
});

function waitForPhase(phone, expectedPhase) {
  return waitFor(() => expect(phone.select(selectIdentity).phase).toBe(expectedPhase));
}

function relaunchWithoutWaiting(phone, options) {
  phone.kill();
  return system.launchPhone({ disk: phone.controls.disk, ...options });
}

describe('registration', () => {
  const dropRegistrationResponse = ({ network }) => network.dropNextResponse('registerDevice');

  test('keeps the secret key and the device token out of the store and plain storage', async () => {
    const phone = await system.startPhone();

    const visibleData = JSON.stringify([phone.store.getState(), [...phone.controls.disk.storage]]);

    expect(visibleData).not.toContain(phone.services.identity.getCredentials().secretKey);
    expect(visibleData).not.toContain(system.server.numbers.get(phone.number).deviceToken);
  });

  test('claims the same number when a retry follows a dropped response', async () => {
    const phone = system.launchPhone({ prepare: dropRegistrationResponse });
    await waitForPhase(phone, 'failed');

    await phone.store.dispatch(startIdentity());

    expect([...system.server.numbers.keys()]).toEqual([phone.number]);
  });

  test('claims the same number when a relaunch follows a dropped response', async () => {
    const firstRun = system.launchPhone({ prepare: dropRegistrationResponse });
    await waitForPhase(firstRun, 'failed');

    const phone = await system.relaunchPhone(firstRun);

    expect([...system.server.numbers.keys()]).toEqual([phone.number]);
  });

  test('sends one request when Retry is tapped twice', async () => {
    const phone = system.launchPhone({
      prepare: ({ network }) => network.failNext('registerDevice'),
    });
    await waitForPhase(phone, 'failed');

    await Promise.all([
      phone.store.dispatch(startIdentity()),
      phone.store.dispatch(startIdentity()),
    ]);

    expect(phone.network.getRequests('registerDevice')).toHaveLength(2);
  });

  test('names an exhausted pool as the cause of a failure', async () => {
    const phone = system.launchPhone({
      prepare: ({ network }) => network.failNext('registerDevice', ERROR_CODES.poolExhausted),
    });

    await waitForPhase(phone, 'failed');

    expect(phone.select(selectIdentity).errorText).toMatch(/Every number is taken/);
  });
});

describe('a relaunch', () => {
  test('shows the number and its status while offline', async () => {
    const firstRun = await system.startPhone();
    await firstRun.store.dispatch(reserveNumber());

    const phone = await system.relaunchPhone(firstRun, {
      prepare: ({ setOnline }) => setOnline(false),
    });

    expect(phone.select(selectIdentity)).toMatchObject({
      number: firstRun.number,
      numberState: { status: 'reserved' },
    });
  });

  test('keeps the number after a secure-storage read error', async () => {
    const firstRun = await system.startPhone();
    const phone = relaunchWithoutWaiting(firstRun, {
      prepare: ({ controls }) => controls.failNextSecureStorageRead(),
    });
    await waitForPhase(phone, 'storageFailed');

    await phone.store.dispatch(startIdentity());

    expect(phone.number).toBe(firstRun.number);
  });

  test('never overwrites an identity of an unknown format version', async () => {
    const disk = createFakeDisk();
    disk.secureStorage.set('deviceIdentity', '{"version":2}');

    const phone = system.launchPhone({ disk });
    await waitForPhase(phone, 'storageFailed');

    expect(disk.secureStorage.get('deviceIdentity')).toBe('{"version":2}');
  });

  test('signs in by itself after a server error', async () => {
    const phone = await system.relaunchPhone(await system.startPhone(), {
      prepare: ({ network }) => network.failNext('refreshSession'),
    });

    await waitFor(() => expect(phone.network.getRequests('heartbeat')).toHaveLength(1));
  });

  test('keeps the number after a reinstall that left only secure storage', async () => {
    const firstRun = await system.startPhone();
    const { secureStorage } = firstRun.controls.disk;

    const phone = await system.relaunchPhone(firstRun, {
      disk: { ...createFakeDisk(), secureStorage },
    });

    await waitFor(() => expect(phone.select(selectNumberState)?.status).toBe('temporary'));
    expect(phone.number).toBe(firstRun.number);
  });

  test('takes a new temporary number after a restore that lost secure storage', async () => {
    const firstRun = await system.startPhone();
    await firstRun.store.dispatch(reserveNumber());

    const phone = await system.relaunchPhone(firstRun, {
      disk: { ...firstRun.controls.disk, secureStorage: new Map() },
    });

    expect(phone.number).not.toBe(firstRun.number);
    expect(phone.select(selectNumberState).status).toBe('temporary');
  });
});

describe('the heartbeat', () => {
  test('is sent on return to the foreground', async () => {
    const phone = await system.startPhone();

    phone.controls.setAppState('background');
    phone.controls.setAppState('active');

    await waitFor(() => expect(phone.network.getRequests('heartbeat')).toHaveLength(2));
  });

  test('is sent once the network returns', async () => {
    const phone = await system.startPhone();

    phone.setOnline(false);
    phone.setOnline(true);

    await waitFor(() => expect(phone.network.getRequests('heartbeat')).toHaveLength(2));
  });

  test('is not sent by a launch in the background', async () => {
    const phone = await system.relaunchPhone(await system.startPhone(), { appState: 'background' });

    await waitFor(() => expect(phone.network.getRequests('updatePushToken')).toHaveLength(1));

    expect(phone.network.getRequests('heartbeat')).toEqual([]);
  });

  test('measures how far the device clock is from the server clock', async () => {
    system.server.setClockOffset(3 * DAY_MS);

    const phone = await system.startPhone();

    expect(phone.select(selectClockOffsetMs) / DAY_MS).toBeCloseTo(3);
  });
});

describe('a released number', () => {
  async function startLapsedPhone() {
    const firstRun = await system.startPhone();
    system.server.numbers.delete(firstRun.number);
    const phone = relaunchWithoutWaiting(firstRun);
    await waitForPhase(phone, 'released');
    return { firstRun, phone };
  }

  test('is reported as lapsed when the server says so', async () => {
    const { phone } = await startLapsedPhone();

    expect(phone.select(selectIdentity).releaseCause).toBe('lapsed');
  });

  test('is still reported after a relaunch, and not replaced unasked', async () => {
    const phone = relaunchWithoutWaiting((await startLapsedPhone()).phone);

    await waitForPhase(phone, 'released');

    expect(system.server.numbers.size).toBe(0);
  });

  test('is replaced by a number with a new key pair', async () => {
    const { firstRun, phone } = await startLapsedPhone();

    await phone.store.dispatch(startIdentity());

    expect(phone.select(selectIdentity).phase).toBe('ready');
    expect(phone.select(selectIdentity).publicKey).not.toBe(
      firstRun.select(selectIdentity).publicKey,
    );
  });

  test('leaves nothing in secure storage', async () => {
    const phone = await system.startPhone();

    await phone.store.dispatch(releaseNumber());

    expect(phone.controls.disk.secureStorage.size).toBe(0);
  });

  test("counts as the user's release when a retry follows a dropped response", async () => {
    const phone = await system.startPhone();
    phone.network.dropNextResponse('releaseNumber');
    await expect(phone.store.dispatch(releaseNumber())).rejects.toMatchObject({ code: 'timeout' });

    await phone.store.dispatch(releaseNumber());

    expect(phone.select(selectIdentity)).toMatchObject({ phase: 'released', releaseCause: 'user' });
  });
});

describe('a request that outlives its number', () => {
  const unauthenticatedError = new FivelineError(ERROR_CODES.unauthenticated, 'auth is released');

  async function replaceNumber(phone) {
    await phone.store.dispatch(releaseNumber());
    await phone.store.dispatch(startIdentity());
  }

  /** Starts a signed-in request that stays pending until the test settles it. */
  async function startPendingRequest({ services }) {
    const resolvers = {};
    const request = jest
      .fn()
      .mockImplementationOnce(
        () => new Promise((resolve, reject) => Object.assign(resolvers, { resolve, reject })),
      );
    const result = services.identity.runSignedIn(request);
    await waitFor(() => expect(request).toHaveBeenCalled());
    return { request, result, ...resolvers };
  }

  test('is not repeated under the next number', async () => {
    const phone = await system.startPhone();
    const { request, result, reject } = await startPendingRequest(phone);
    await replaceNumber(phone);

    reject(unauthenticatedError);

    await expect(result).rejects.toMatchObject({ code: ERROR_CODES.unauthenticated });
    expect(request).toHaveBeenCalledTimes(1);
  });

  test('does not deliver its response to the next number', async () => {
    const phone = await system.startPhone();
    const { result, resolve } = await startPendingRequest(phone);
    await replaceNumber(phone);

    resolve({});

    await expect(result).rejects.toMatchObject({ code: ERROR_CODES.unauthenticated });
  });

  test('does not end the next number when refreshSession reports the release late', async () => {
    const phone = await system.startPhone();
    const resumeRelease = phone.network.pauseNext('releaseNumber');
    const replacement = replaceNumber(phone);
    const resumeRefresh = phone.network.pauseNext('refreshSession');
    const result = phone.services.identity.runSignedIn(() => Promise.reject(unauthenticatedError));
    await waitFor(() => expect(phone.network.getRequests('refreshSession')).toHaveLength(1));
    resumeRelease();
    await replacement;

    resumeRefresh();

    await expect(result).rejects.toMatchObject({ code: ERROR_CODES.unauthenticated });
    expect(phone.select(selectIdentity).phase).toBe('ready');
  });
});

import { generateKeyPair } from '@fiveline/client/crypto/keyPair.js';
import { generateSecret } from '@fiveline/client/crypto/random.js';
import { logError } from '@fiveline/client/logError.js';
import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';

import { createSession } from './createSession';
import { createIdentityRecords } from './identityRecords';

const UNKNOWN_NUMBER_STATUS = { numberState: null, clockOffsetMs: 0 };

/** Holds this device's number and keys. The secret key and the device token never reach the store. */
export function createIdentityService({ backend, sodium, secureStorage, storage }) {
  const records = createIdentityRecords({ secureStorage, storage });
  const session = createSession({ backend, fetchCustomToken });
  const releaseListeners = new Set();
  let deviceIdentity = null;
  // Set before the request, so that a release whose response was lost is not reported as a lapse.
  let hasRequestedRelease = false;

  function requireDeviceIdentity() {
    if (deviceIdentity) return deviceIdentity;
    throw new FivelineError(ERROR_CODES.unauthenticated, 'This device holds no number');
  }

  async function fetchCustomToken() {
    const { number, deviceToken } = requireDeviceIdentity();
    const response = await backend.refreshSession({ number, deviceToken });
    // A response that arrives after the device has taken another number says nothing about that one.
    if (deviceIdentity?.deviceToken === deviceToken) {
      if (!response.isReleased) return response.customToken;
      await endIdentity();
    }
    throw new FivelineError(ERROR_CODES.unauthenticated, 'refreshSession: the number is released');
  }

  async function endIdentity() {
    if (!deviceIdentity) return;
    const releaseCause = hasRequestedRelease ? 'user' : 'lapsed';
    deviceIdentity = null;
    hasRequestedRelease = false;
    releaseListeners.forEach((listener) => listener(releaseCause));
    await Promise.all([
      records.releaseCause.writeValue(releaseCause),
      records.deviceIdentity.writeValue(null),
      records.numberStatus.writeValue(null),
      session.signOut(),
    ]);
  }

  // The number's status is a cache of the server's answer, so a storage failure is only logged.
  async function loadNumberStatus() {
    try {
      return (await records.numberStatus.readValue()) ?? UNKNOWN_NUMBER_STATUS;
    } catch (error) {
      logError('loadNumberStatus', error);
      return UNKNOWN_NUMBER_STATUS;
    }
  }

  async function saveNumberStatus({ numberState, serverTime }) {
    const numberStatus = { numberState, clockOffsetMs: serverTime - Date.now() };
    await records.numberStatus
      .writeValue(numberStatus)
      .catch((error) => logError('saveNumberStatus', error));
    return numberStatus;
  }

  async function requestNumberStatus(request) {
    return saveNumberStatus(await session.runSignedIn(request));
  }

  return {
    signIn: session.signIn,
    runSignedIn: session.runSignedIn,
    loadReleaseCause: records.releaseCause.readValue,

    getCredentials() {
      const { number, publicKey, secretKey } = requireDeviceIdentity();
      return { number, publicKey, secretKey };
    },

    /** Resolves `null` if this device holds no number. Rejects if secure storage is unreadable. */
    async loadIdentity() {
      const storedIdentity = await records.deviceIdentity.readValue();
      if (!storedIdentity?.number) return null;
      deviceIdentity = storedIdentity;
      const { number, publicKey } = storedIdentity;
      return { number, publicKey, ...(await loadNumberStatus()) };
    },

    /** Stores the keys before the registry sees them, so that a retry claims the same number. */
    async prepareRegistration() {
      await records.releaseCause.writeValue(null);
      return records.deviceIdentity.updateValue(
        (stored) =>
          stored ?? { ...generateKeyPair(sodium), registrationSecret: generateSecret(sodium) },
      );
    },

    /** @param registration The result of `prepareRegistration`. */
    async registerDevice({ publicKey, secretKey, registrationSecret }) {
      const response = await backend.registerDevice({ publicKey, registrationSecret });
      const { number, deviceToken, customToken } = response;
      const registeredIdentity = { publicKey, secretKey, number, deviceToken };
      await records.deviceIdentity.writeValue(registeredIdentity);
      deviceIdentity = registeredIdentity;
      session.setCustomToken(customToken);
      return { number, publicKey, ...(await saveNumberStatus(response)) };
    },

    sendHeartbeat: () => requestNumberStatus(() => backend.heartbeat()),
    reserveNumber: () => requestNumberStatus(() => backend.reserveNumber()),
    updateReachability: (changes) => requestNumberStatus(() => backend.updateReachability(changes)),

    async releaseNumber() {
      hasRequestedRelease = true;
      try {
        await session.runSignedIn(() => backend.releaseNumber());
      } catch (error) {
        const isAlreadyReleased = deviceIdentity === null;
        if (!isAlreadyReleased) throw error;
      }
      await endIdentity();
    },

    /** @param {(releaseCause: 'user' | 'lapsed') => void} listener */
    subscribeToRelease(listener) {
      releaseListeners.add(listener);
      return () => releaseListeners.delete(listener);
    },
  };
}

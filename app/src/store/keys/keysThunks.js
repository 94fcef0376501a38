import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';

import { assertOnline } from '../device/assertOnline';
import {
  phonebookLoaded,
  selectPhonebookEntry,
  selectPhonebookStatus,
} from '../phonebook/phonebookSlice';
import { loadPhonebook } from '../phonebook/phonebookThunks';
import { assertOtherNumber } from './assertOtherNumber';
import { keyObserved, keyTrusted, selectChangedKey, selectPinnedKey } from './keysSlice';

/**
 * Resolves the key that the registry gives for `number`.
 *
 * @throws {FivelineError} `no-connection` or `number-not-in-use`.
 */
export function lookUpKey(number) {
  return async (dispatch, getState, { directory }) => {
    assertOnline(getState());
    const { isInUse, publicKey } = await directory.lookUpNumber(number);
    if (!isInUse) throw new FivelineError(ERROR_CODES.numberNotInUse, 'number has no holder');
    dispatch(keyObserved({ number, publicKey }));
    return publicKey;
  };
}

/**
 * Resolves the key to address `number` with, and whether it differs from the pinned one. A pinned
 * key saves the look-up, because the server refuses a request whose key is stale.
 *
 * @param {{ isPinStale?: boolean }} [options] Set after such a refusal.
 * @returns {Promise<{ publicKey: string, isChanged: boolean }>}
 * @throws {FivelineError} `own-number`, `no-connection` or `number-not-in-use`.
 */
export function getRecipientKey(number, { isPinStale = false } = {}) {
  return async (dispatch, getState, { directory }) => {
    assertOtherNumber(getState(), number);
    assertOnline(getState());
    if (selectPhonebookStatus(getState()) !== 'loaded') await dispatch(loadPhonebook());

    const pinnedKey = selectPinnedKey(getState(), number);
    const needsFreshLookup = isPinStale || selectChangedKey(getState(), number) !== null;
    if (pinnedKey && !needsFreshLookup) return { publicKey: pinnedKey, isChanged: false };

    if (needsFreshLookup) directory.clearCache();
    const publicKey = await dispatch(lookUpKey(number));
    return { publicKey, isChanged: publicKey !== selectPinnedKey(getState(), number) };
  };
}

/** Replaces the pinned key of a number, on disk too if the number is saved. */
export function trustKey(key) {
  return async (dispatch, getState, { phonebook }) => {
    if (selectPhonebookEntry(getState(), key.number)) {
      dispatch(phonebookLoaded(await phonebook.pinKey(key)));
    }
    dispatch(keyTrusted(key));
  };
}

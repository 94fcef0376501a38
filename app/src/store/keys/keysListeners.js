import { logError } from '@fiveline/client/logError.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';
import { isAnyOf } from '@reduxjs/toolkit';

import { identityEnded } from '../identity/identitySlice';
import {
  phonebookEntryAdded,
  phonebookLoaded,
  selectPhonebookEntries,
} from '../phonebook/phonebookSlice';
import { keyObserved, selectPinnedKey } from './keysSlice';
import { lookUpKey } from './keysThunks';

/** Failures that leave an entry without a key until one is seen. */
const EXPECTED_LOOKUP_CODES = [ERROR_CODES.noConnection, ERROR_CODES.numberNotInUse];

async function lookUpAddedNumber({ payload: number }, { dispatch, getState }) {
  if (selectPinnedKey(getState(), number)) return;
  try {
    await dispatch(lookUpKey(number));
  } catch (error) {
    if (!EXPECTED_LOOKUP_CODES.includes(error.code)) logError('lookUpAddedNumber', error);
  }
}

/** Pins one entry per run. Its `phonebookLoaded` starts the next run. */
async function storeFirstSeenKey(action, { dispatch, getState, extra: services }) {
  const key = selectPhonebookEntries(getState())
    .filter((entry) => entry.publicKey === null)
    .map(({ number }) => ({ number, publicKey: selectPinnedKey(getState(), number) }))
    .find(({ publicKey }) => publicKey !== null);
  if (!key) return;
  try {
    dispatch(phonebookLoaded(await services.phonebook.pinKey(key)));
  } catch (error) {
    logError('storeFirstSeenKey', error);
  }
}

export function addKeysListeners(startListening) {
  startListening({ actionCreator: phonebookEntryAdded, effect: lookUpAddedNumber });
  startListening({ matcher: isAnyOf(keyObserved, phonebookLoaded), effect: storeFirstSeenKey });
  startListening({
    actionCreator: identityEnded,
    effect: (action, { extra: services }) => services.directory.clearCache(),
  });
}

import { logError } from '@fiveline/client/logError.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';
import { isAnyOf } from '@reduxjs/toolkit';

import { callChanged } from '../call/callSlice';
import { identityEnded } from '../identity/identitySlice';
import {
  phonebookEntryAdded,
  phonebookLoaded,
  selectPhonebookEntries,
  selectPhonebookEntry,
} from '../phonebook/phonebookSlice';
import { keyObserved, keysObserved, selectPinnedKey } from './keysSlice';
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
async function storeFirstObservedKey(action, { dispatch, getState, extra: { phonebook } }) {
  const key = selectPhonebookEntries(getState())
    .filter((entry) => entry.publicKey === null)
    .map(({ number }) => ({ number, publicKey: selectPinnedKey(getState(), number) }))
    .find(({ publicKey }) => publicKey !== null);
  if (!key) return;
  try {
    dispatch(phonebookLoaded(await phonebook.pinKey(key)));
  } catch (error) {
    logError('storeFirstObservedKey', error);
  }
}

/** A connected call proves that the peer holds its key. An unsaved caller is not remembered. */
function observeSavedPeerKey({ payload: call }, { dispatch, getState }) {
  if (call?.state === 'connected' && selectPhonebookEntry(getState(), call.peerNumber)) {
    dispatch(keyObserved({ number: call.peerNumber, publicKey: call.peerPublicKey }));
  }
}

export function addKeysListeners(startListening) {
  startListening({ actionCreator: callChanged, effect: observeSavedPeerKey });
  startListening({ actionCreator: phonebookEntryAdded, effect: lookUpAddedNumber });
  startListening({
    matcher: isAnyOf(keysObserved, phonebookLoaded),
    effect: storeFirstObservedKey,
  });
  startListening({
    actionCreator: identityEnded,
    effect: (action, { extra: { directory } }) => directory.clearCache(),
  });
}

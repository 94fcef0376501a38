import { logError } from '@fiveline/client/logError.js';

import { assertOtherNumber } from '../keys/assertOtherNumber';
import { selectPinnedKey } from '../keys/keysSlice';
import { phonebookEntryAdded, phonebookLoaded, phonebookLoadFailed } from './phonebookSlice';

export function loadPhonebook() {
  return async (dispatch, getState, { phonebook }) => {
    try {
      dispatch(phonebookLoaded(await phonebook.listEntries()));
    } catch (error) {
      logError('loadPhonebook', error);
      dispatch(phonebookLoadFailed());
    }
  };
}

/** @throws {FivelineError} `own-number`, `already-saved` or `phonebook-full`. */
export function addPhonebookEntry(number) {
  return async (dispatch, getState, { phonebook }) => {
    assertOtherNumber(getState(), number);
    const publicKey = selectPinnedKey(getState(), number);
    dispatch(phonebookLoaded(await phonebook.addEntry({ number, publicKey })));
    dispatch(phonebookEntryAdded(number));
  };
}

export function deletePhonebookEntry(number) {
  return async (dispatch, getState, { phonebook }) => {
    dispatch(phonebookLoaded(await phonebook.deleteEntry(number)));
  };
}

/** Puts a deleted `entry` back, with its position and its pinned key. */
export function restorePhonebookEntry(entry) {
  return async (dispatch, getState, { phonebook }) => {
    dispatch(phonebookLoaded(await phonebook.addEntry(entry)));
  };
}

export function movePhonebookEntry(move) {
  return async (dispatch, getState, { phonebook }) => {
    dispatch(phonebookLoaded(await phonebook.moveEntry(move)));
  };
}

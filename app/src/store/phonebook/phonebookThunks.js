import { logError } from '@fiveline/client/logError.js';

import { assertOtherNumber } from '../keys/assertOtherNumber';
import { selectPinnedKey } from '../keys/keysSlice';
import { phonebookEntryAdded, phonebookLoaded, phonebookLoadFailed } from './phonebookSlice';

export const loadPhonebook = () => async (dispatch, getState, services) => {
  try {
    dispatch(phonebookLoaded(await services.phonebook.listEntries()));
  } catch (error) {
    logError('loadPhonebook', error);
    dispatch(phonebookLoadFailed());
  }
};

/** @throws {FivelineError} `own-number`, `already-saved` or `phonebook-full`. */
export const addPhonebookEntry = (number) => async (dispatch, getState, services) => {
  assertOtherNumber(getState(), number);
  const publicKey = selectPinnedKey(getState(), number);
  dispatch(phonebookLoaded(await services.phonebook.addEntry({ number, publicKey })));
  dispatch(phonebookEntryAdded(number));
};

export const deletePhonebookEntry = (number) => async (dispatch, getState, services) => {
  dispatch(phonebookLoaded(await services.phonebook.deleteEntry(number)));
};

/** Puts a deleted `entry` back, with its position and its pinned key. */
export const restorePhonebookEntry = (entry) => async (dispatch, getState, services) => {
  dispatch(phonebookLoaded(await services.phonebook.addEntry(entry)));
};

export const movePhonebookEntry = (move) => async (dispatch, getState, services) => {
  dispatch(phonebookLoaded(await services.phonebook.moveEntry(move)));
};

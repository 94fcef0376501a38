// Other numbers' public keys, in memory only. On disk they would form a list of contacts, so only
// a phonebook entry stores its key.

import { createSlice } from '@reduxjs/toolkit';

import { identityEnded } from '../identity/identitySlice';
import { selectPhonebookEntry } from '../phonebook/phonebookSlice';

/** @type {Record<string, { pinnedKey: string, latestKey: string }>} */
const initialState = {};

export const keysSlice = createSlice({
  name: 'keys',
  initialState,
  reducers: {
    keysObserved(state, { payload: keys }) {
      for (const { number, publicKey } of keys) {
        state[number] ??= { pinnedKey: publicKey };
        state[number].latestKey = publicKey;
      }
    },
    keyTrusted(state, { payload: { number, publicKey } }) {
      state[number] = { pinnedKey: publicKey, latestKey: publicKey };
    },
  },
  extraReducers: (builder) => builder.addCase(identityEnded, () => initialState),
});

export const { keysObserved, keyTrusted } = keysSlice.actions;

/** @param {{ number: string, publicKey: string }} key */
export function keyObserved(key) {
  return keysObserved([key]);
}

/** The phonebook's key for `number`, else the first one seen or trusted since launch, else `null`. */
export function selectPinnedKey(state, number) {
  return selectPhonebookEntry(state, number)?.publicKey ?? state.keys[number]?.pinnedKey ?? null;
}

/** The key last seen for `number` if it differs from the pinned one, else `null`. */
export function selectChangedKey(state, number) {
  const latestKey = state.keys[number]?.latestKey ?? null;
  return latestKey === selectPinnedKey(state, number) ? null : latestKey;
}

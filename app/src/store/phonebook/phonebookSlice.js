import { createAction, createSlice } from '@reduxjs/toolkit';

export const phonebookSlice = createSlice({
  name: 'phonebook',
  initialState: {
    /** @type {'loading' | 'loaded' | 'failed'} */
    status: 'loading',
    /** @type {import('../../services/phonebook/createPhonebookService').PhonebookEntry[]} */
    entries: [],
  },
  reducers: {
    phonebookLoaded: (state, { payload: entries }) => ({ status: 'loaded', entries }),
    phonebookLoadFailed(state) {
      state.status = 'failed';
    },
  },
  selectors: {
    selectPhonebookStatus: (state) => state.status,
    selectPhonebookEntries: (state) => state.entries,
    selectPhonebookEntry: (state, number) =>
      state.entries.find((entry) => entry.number === number) ?? null,
  },
});

export const phonebookEntryAdded = createAction('phonebook/phonebookEntryAdded');
export const { phonebookLoaded, phonebookLoadFailed } = phonebookSlice.actions;
export const { selectPhonebookStatus, selectPhonebookEntries, selectPhonebookEntry } =
  phonebookSlice.selectors;

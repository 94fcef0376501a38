import { createSlice } from '@reduxjs/toolkit';

import { identityEnded } from '../identity/identitySlice';

const initialState = {
  /** @type {'loading' | 'loaded' | 'failed'} */
  status: 'loading',
  /** @type {import('../../services/blocks/createBlocksService').BlockEntry[]} */
  entries: [],
  /** Blocks that the server holds, and whose numbers this device does not know. */
  hiddenBlockIds: [],
};

export const blocksSlice = createSlice({
  name: 'blocks',
  initialState,
  reducers: {
    blocksLoaded: (state, { payload: entries }) => ({
      status: 'loaded',
      entries,
      hiddenBlockIds: state.hiddenBlockIds.filter((blockId) =>
        entries.every((entry) => entry.blockId !== blockId),
      ),
    }),
    hiddenBlocksListed(state, { payload: blockIds }) {
      state.hiddenBlockIds = blockIds;
    },
    hiddenBlockDeleted(state, { payload: deletedBlockId }) {
      state.hiddenBlockIds = state.hiddenBlockIds.filter((blockId) => blockId !== deletedBlockId);
    },
    blocksLoadFailed(state) {
      state.status = 'failed';
    },
  },
  extraReducers: (builder) => builder.addCase(identityEnded, () => initialState),
  selectors: {
    selectBlocksStatus: (state) => state.status,
    selectBlockEntries: (state) => state.entries,
    selectHiddenBlockIds: (state) => state.hiddenBlockIds,
    selectBlockCount: (state) => state.entries.length + state.hiddenBlockIds.length,
    selectBlockEntry: (state, number) =>
      state.entries.find((entry) => entry.number === number) ?? null,
  },
});

export const { blocksLoaded, blocksLoadFailed, hiddenBlocksListed, hiddenBlockDeleted } =
  blocksSlice.actions;
export const {
  selectBlocksStatus,
  selectBlockEntries,
  selectHiddenBlockIds,
  selectBlockCount,
  selectBlockEntry,
} = blocksSlice.selectors;

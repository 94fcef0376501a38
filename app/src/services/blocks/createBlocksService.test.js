import { ERROR_CODES, FivelineError } from '@fiveline/contract/errors.js';
import { MAX_BLOCKED_NUMBERS } from '@fiveline/contract/limits.js';
import { createFakeAdapters } from '@fiveline/dev/fakes/createFakeAdapters.js';

import { createBlocksService } from './createBlocksService';

const NUMBER = '73059';
const getBlockId = (number) => number.padEnd(43, 'b');
const createError = (code) => new FivelineError(code, `Request failed with code ${code}`);

function createBlocks() {
  const serverBlockIds = new Set();
  const backend = {
    blockNumber: jest.fn(async ({ number }) => {
      serverBlockIds.add(getBlockId(number));
      return { blockId: getBlockId(number) };
    }),
    unblockNumber: jest.fn(async ({ blockId }) => serverBlockIds.delete(blockId)),
    listBlocks: async () => ({ blockIds: [...serverBlockIds] }),
  };
  const { storage } = createFakeAdapters({ platform: 'ios' }).adapters;
  const identity = { runSignedIn: (request) => request() };
  return { blocks: createBlocksService({ backend, storage, identity }), backend, serverBlockIds };
}

/** Lets the next request of `callable` commit, then fails it. */
function dropNextResponse(callable) {
  const handleRequest = callable.getMockImplementation();
  callable.mockImplementationOnce(async (request) => {
    await handleRequest(request);
    throw createError(ERROR_CODES.timeout);
  });
}

async function blockNumber(blocks) {
  await blocks.stageBlock(NUMBER);
  await blocks.sendPendingAction(NUMBER);
}

async function unblockNumber(blocks) {
  await blocks.stageUnblock(NUMBER);
  await blocks.sendPendingAction(NUMBER);
}

test('lists a blocked number once, with its blockId', async () => {
  const { blocks } = createBlocks();

  await Promise.all([blockNumber(blocks), blockNumber(blocks)]);

  expect(await blocks.listEntries()).toEqual([
    { number: NUMBER, blockId: getBlockId(NUMBER), pendingAction: null },
  ]);
});

test('unblocks on the server and in the list', async () => {
  const { blocks, serverBlockIds } = createBlocks();
  await blockNumber(blocks);

  await unblockNumber(blocks);

  expect(serverBlockIds.size).toBe(0);
  expect(await blocks.listEntries()).toEqual([]);
});

test('keeps a block pending when its response is lost', async () => {
  const { blocks, backend } = createBlocks();
  dropNextResponse(backend.blockNumber);

  await expect(blockNumber(blocks)).rejects.toMatchObject({ code: 'timeout' });

  expect(await blocks.listEntries()).toEqual([
    { number: NUMBER, blockId: null, pendingAction: 'block' },
  ]);
});

test('removes a block whose blockId never arrived', async () => {
  const { blocks, backend, serverBlockIds } = createBlocks();
  dropNextResponse(backend.blockNumber);
  await expect(blockNumber(blocks)).rejects.toMatchObject({ code: 'timeout' });

  await unblockNumber(blocks);

  expect(serverBlockIds.size).toBe(0);
  expect(await blocks.listEntries()).toEqual([]);
});

test('completes an unblock whose response was lost', async () => {
  const { blocks, backend } = createBlocks();
  await blockNumber(blocks);
  dropNextResponse(backend.unblockNumber);
  await expect(unblockNumber(blocks)).rejects.toMatchObject({ code: 'timeout' });

  await blocks.sendPendingAction(NUMBER);

  expect(await blocks.listEntries()).toEqual([]);
});

test('keeps an unblock that is staged while the block is in flight', async () => {
  const { blocks, backend } = createBlocks();
  backend.blockNumber.mockImplementationOnce(async () => {
    await blocks.stageUnblock(NUMBER);
    return { blockId: getBlockId(NUMBER) };
  });

  await blockNumber(blocks);

  expect(await blocks.listEntries()).toMatchObject([{ pendingAction: 'unblock' }]);
});

test('keeps a block that is staged while the unblock is in flight', async () => {
  const { blocks, backend } = createBlocks();
  await blockNumber(blocks);
  backend.unblockNumber.mockImplementationOnce(() => blocks.stageBlock(NUMBER));

  await unblockNumber(blocks);

  expect(await blocks.listEntries()).toMatchObject([{ pendingAction: 'block' }]);
});

test('does not list a number that the server refuses to block', async () => {
  const { blocks, backend } = createBlocks();
  backend.blockNumber.mockRejectedValueOnce(createError(ERROR_CODES.numberNotInUse));

  await expect(blockNumber(blocks)).rejects.toMatchObject({ code: 'number-not-in-use' });

  expect(await blocks.listEntries()).toEqual([]);
});

test('refuses to stage a block beyond the limit', async () => {
  const { blocks } = createBlocks();
  for (let index = 0; index < MAX_BLOCKED_NUMBERS; index += 1) {
    await blocks.stageBlock(String(10_000 + index));
  }

  await expect(blocks.stageBlock(NUMBER)).rejects.toMatchObject({ code: 'block-list-full' });
});

test("reports the server's blocks that the list lacks", async () => {
  const { blocks, serverBlockIds } = createBlocks();
  await blockNumber(blocks);
  serverBlockIds.add(getBlockId('19406'));

  expect(await blocks.reconcileEntries()).toEqual([getBlockId('19406')]);
});

test('drops an entry whose block the server no longer holds, but not a pending one', async () => {
  const { blocks, serverBlockIds } = createBlocks();
  await blockNumber(blocks);
  await blocks.stageBlock('19406');
  serverBlockIds.clear();

  await blocks.reconcileEntries();

  expect(await blocks.listEntries()).toMatchObject([{ number: '19406' }]);
});

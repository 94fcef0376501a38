// `blockedRegistrations/{keyed hash of the holder's number}` holds that holder's `blockIds`.

import { PRIVATE_COLLECTIONS } from '../firestore/collections.js';
import { computeKeyedHash } from '../hashes.js';

export function getBlockListReference({ db, settings }, number) {
  const id = computeKeyedHash(settings, 'blockList', number);
  return db.collection(PRIVATE_COLLECTIONS.blockedRegistrations).doc(id);
}

export function getBlockIds(blockList) {
  return blockList.get('blockIds') ?? [];
}

/** The id binds both registrations, so a block ends when either number is reassigned. */
export function computeBlockId(settings, { holder, blockedParty }) {
  return computeKeyedHash(settings, 'block', holder.registrationId, blockedParty.registrationId);
}

/** Returns the id of the entry of `blockList` that blocks `parties.blockedParty`, or `null`. */
export function findBlockId(settings, blockList, parties) {
  const blockId = computeBlockId(settings, parties);
  return getBlockIds(blockList).includes(blockId) ? blockId : null;
}

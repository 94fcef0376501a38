// What the Functions emulator loads: the deployed functions, with one adjustment to delivery.

import * as deployedFunctions from '@fiveline/functions/index.js';

export * from '@fiveline/functions/index.js';

/**
 * Production delivers events concurrently. The Firestore emulator waits for each to be handled, so
 * one ringing call would hold back every other push for up to 45 seconds.
 */
function acknowledgeImmediately(trigger) {
  const handleEvent = (event) => {
    trigger(event).catch((error) => console.error(error));
  };
  return Object.assign(handleEvent, trigger);
}

export const onRoomCreated = acknowledgeImmediately(deployedFunctions.onRoomCreated);

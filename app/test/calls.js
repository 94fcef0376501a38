import { waitFor } from '@testing-library/react-native';

import { selectCall } from '../src/store/call/callSlice';
import { acceptCall, placeCall } from '../src/store/call/callThunks';
import { selectIdentity } from '../src/store/identity/identitySlice';

/** `expectedState` is `undefined` for no call. */
export function waitForCallState(phone, expectedState) {
  return waitFor(() => expect(phone.select(selectCall)?.state).toBe(expectedState), {
    interval: 5,
  });
}

/** Resolves the room id once the server has the room. */
export async function dialPhone(caller, callee) {
  const { number, publicKey } = callee.select(selectIdentity);
  await caller.store.dispatch(placeCall({ peerNumber: number, peerPublicKey: publicKey }));
  return caller.select(selectCall).roomId;
}

export async function ringPhone(caller, callee) {
  const roomId = await dialPhone(caller, callee);
  await waitForCallState(callee, 'ringing');
  return roomId;
}

export async function connectPhones(caller, callee) {
  const roomId = await ringPhone(caller, callee);
  await callee.store.dispatch(acceptCall());
  await waitForCallState(caller, 'connected');
  await waitForCallState(callee, 'connected');
  return roomId;
}

import { useSelector } from 'react-redux';

import { selectPinnedKey } from '../../store/keys/keysSlice';

/** Whether the envelope of `header` carries another key than the one pinned for its sender. */
export function useHasKeyChanged({ from, senderPublicKey }) {
  const pinnedKey = useSelector((state) => selectPinnedKey(state, from));
  return pinnedKey !== null && pinnedKey !== senderPublicKey;
}

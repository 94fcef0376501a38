import { useSelector } from 'react-redux';

import { selectPinnedKey } from '../../store/keys/keysSlice';

/** Whether `number` has a pinned key that differs from `publicKey`. */
export function useHasKeyChanged(number, publicKey) {
  const pinnedKey = useSelector((state) => selectPinnedKey(state, number));
  return pinnedKey !== null && pinnedKey !== publicKey;
}

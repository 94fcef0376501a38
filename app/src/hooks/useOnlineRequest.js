import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';

import { selectIsOnline } from '../store/device/deviceSlice';
import { useAsyncAction } from './useAsyncAction';

/** `useAsyncAction` that also runs `request` on mount and whenever the connection returns. */
export function useOnlineRequest(request) {
  const isOnline = useSelector(selectIsOnline);
  const action = useAsyncAction(request);
  const runRequest = useEffectEvent(() => action.runAction());

  useEffect(() => {
    if (isOnline) runRequest();
  }, [isOnline]);

  return action;
}

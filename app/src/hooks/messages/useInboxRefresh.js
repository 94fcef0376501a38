import { logError } from '@fiveline/client/logError.js';
import { REQUEST_TIMEOUT_MS } from '@fiveline/contract/limits.js';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectAppState, selectIsOnline } from '../../store/device/deviceSlice';
import {
  inboxClockUpdated,
  inboxStatusChanged,
  selectInboxStatus,
} from '../../store/messages/messagesSlice';
import { useServices } from '../useServices';

const REFRESH_INTERVAL_MS = 30_000;

/** Runs the inbox's timers, and clears the message notification whenever the inbox is shown. */
export function useInboxRefresh() {
  const { messages, notifications } = useServices();
  const dispatch = useDispatch();
  const isActive = useSelector(selectAppState) === 'active';
  const isOnline = useSelector(selectIsOnline);
  const isLoading = useSelector(selectInboxStatus) === 'loading';
  const isShown = useIsFocused() && isActive;

  useEffect(() => {
    if (isShown) notifications.clearMessages().catch((error) => logError('clearMessages', error));
  }, [isShown, notifications]);

  useEffect(() => {
    if (!isActive) return undefined;
    dispatch(inboxClockUpdated());
    const intervalId = setInterval(() => {
      dispatch(inboxClockUpdated());
      if (isOnline) messages.sendPendingReceipts();
    }, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [dispatch, isActive, isOnline, messages]);

  // A listener that cannot reach the server reports nothing, not even an error.
  useEffect(() => {
    if (!isLoading || !isOnline) return undefined;
    const timerId = setTimeout(() => dispatch(inboxStatusChanged('failed')), REQUEST_TIMEOUT_MS);
    return () => clearTimeout(timerId);
  }, [dispatch, isLoading, isOnline]);
}

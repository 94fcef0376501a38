import { logError } from '@fiveline/client/logError.js';
import { getErrorText } from '@fiveline/client/presentation/errorText.js';
import { FivelineError } from '@fiveline/contract/errors.js';
import { createAction } from '@reduxjs/toolkit';

import {
  identityEnded,
  identityLoaded,
  numberStatusChanged,
  registrationFailed,
  selectIdentity,
  sessionStarted,
  setupPhaseChanged,
} from './identitySlice';

export const numberRegistered = createAction('identity/numberRegistered');

const RETRYABLE_PHASES = ['failed', 'storageFailed', 'released'];

function registerNumber() {
  return async (dispatch, getState, { identity }) => {
    // A restored backup brings back the data of a number whose keys stayed on the old phone.
    dispatch(identityEnded());
    dispatch(setupPhaseChanged('generatingKeys'));
    const registration = await identity.prepareRegistration();
    dispatch(setupPhaseChanged('registering'));
    dispatch(identityLoaded(await identity.registerDevice(registration)));
    dispatch(numberRegistered());
  };
}

/** Loads the stored number or registers one. A released number is replaced only on request. */
export function loadIdentity({ shouldReplaceReleased = false } = {}) {
  return async (dispatch, getState, { identity }) => {
    try {
      const storedIdentity = await identity.loadIdentity();
      if (storedIdentity) {
        dispatch(identityLoaded(storedIdentity));
        return;
      }
      const releaseCause = shouldReplaceReleased ? null : await identity.loadReleaseCause();
      await dispatch(releaseCause ? identityEnded(releaseCause) : registerNumber());
    } catch (error) {
      logError('loadIdentity', error);
      const isServerFailure = error instanceof FivelineError;
      dispatch(
        isServerFailure
          ? registrationFailed(getErrorText(error, "Fiveline isn't answering right now."))
          : setupPhaseChanged('storageFailed'),
      );
    }
  };
}

/** The action of Setup's button: Retry, or "Get a new number". */
export function startIdentity() {
  return async (dispatch, getState) => {
    const { phase } = selectIdentity(getState());
    if (!RETRYABLE_PHASES.includes(phase)) return;
    dispatch(setupPhaseChanged('generatingKeys'));
    await dispatch(loadIdentity({ shouldReplaceReleased: phase === 'released' }));
  };
}

/** @param {{ shouldReconnect: boolean }} options Whether the open connection may be stale. */
export function startSession({ shouldReconnect }) {
  return async (dispatch, getState, { backend, identity }) => {
    await Promise.all([identity.signIn(), shouldReconnect && backend.reconnect()]);
    dispatch(sessionStarted());
  };
}

export function sendHeartbeat() {
  return async (dispatch, getState, { identity }) => {
    dispatch(numberStatusChanged(await identity.sendHeartbeat()));
  };
}

export function reserveNumber() {
  return async (dispatch, getState, { identity }) => {
    dispatch(numberStatusChanged(await identity.reserveNumber()));
  };
}

/** @param {{ allowsWebCallers?: boolean, isDoNotDisturbOn?: boolean }} changes */
export function updateReachability(changes) {
  return async (dispatch, getState, { identity }) => {
    dispatch(numberStatusChanged(await identity.updateReachability(changes)));
  };
}

export function releaseNumber() {
  return (dispatch, getState, { identity }) => identity.releaseNumber();
}

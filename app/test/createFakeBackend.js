import { CALLABLES } from '@fiveline/contract/callables.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';
import * as v from 'valibot';

import { createServerError } from './createFakeServer';

const SIGNED_OUT_METHODS = ['registerDevice', 'refreshSession', 'webCall', 'signIn'];

/** Returns one device's backend, and the `network` switches that disturb it. */
export function createFakeBackend(server) {
  const { numbers, envelopes, calls, handlers, envelopeObservers, notifyEnvelopeObservers } =
    server;
  const interceptors = new Map();
  const requests = [];
  const errorListeners = new Set();
  let sessionToken = null;
  let isOnline = true;

  const getHolder = () =>
    [...numbers.values()].find((record) => record.deviceToken === sessionToken);
  const { setOnline, ...callBackend } = calls.createCallBackend(() => getHolder()?.number);

  function createMethod(name, handleRequest) {
    async function sendRequest(request) {
      if (!isOnline) throw createServerError(ERROR_CODES.noConnection);
      if (!SIGNED_OUT_METHODS.includes(name) && !getHolder()) {
        throw createServerError(ERROR_CODES.unauthenticated);
      }
      if (name in CALLABLES) v.parse(CALLABLES[name].request, request);
      return handleRequest(request, getHolder());
    }

    return async (request = {}) => {
      requests.push({ name, request });
      const intercept = interceptors.get(name)?.shift() ?? ((send) => send());
      return intercept(() => sendRequest(request));
    };
  }

  function subscribeToEnvelopes(number, onEnvelopes, onError) {
    function emitSnapshot() {
      if (!isOnline || !envelopeObservers.has(emitSnapshot)) return;
      onEnvelopes([...envelopes.values()].filter(({ to }) => to === number));
    }
    envelopeObservers.add(emitSnapshot);
    errorListeners.add(onError);
    Promise.resolve().then(emitSnapshot);
    return () => {
      envelopeObservers.delete(emitSnapshot);
      errorListeners.delete(onError);
    };
  }

  function interceptNext(name, intercept) {
    interceptors.set(name, [...(interceptors.get(name) ?? []), intercept]);
  }

  const { startCall, webCall, endCall } = callBackend;
  const signIn = (customToken) => {
    sessionToken = customToken;
  };
  const methods = Object.entries({ ...handlers, startCall, webCall, endCall, signIn }).map(
    ([name, handleRequest]) => [name, createMethod(name, handleRequest)],
  );

  return {
    backend: {
      ...callBackend,
      ...Object.fromEntries(methods),
      subscribeToEnvelopes,
      signOut: async () => signIn(null),
      reconnect: async () => {},
    },

    network: {
      getRequests: (name) =>
        requests.filter((entry) => entry.name === name).map((entry) => entry.request),

      setOnline(nextIsOnline) {
        isOnline = nextIsOnline;
        setOnline(nextIsOnline);
        notifyEnvelopeObservers();
      },

      /** Refuses the next `name` request without running it. */
      failNext(name, code = ERROR_CODES.serverError, options = {}) {
        interceptNext(name, () => Promise.reject(createServerError(code, options)));
      },

      /** Runs the next `name` request, then reports a timeout. */
      dropNextResponse(name) {
        interceptNext(name, async (send) => {
          await send();
          throw createServerError(ERROR_CODES.timeout);
        });
      },

      /** Delays the next `name` request until the returned function is called. */
      pauseNext(name) {
        let resumeRequest;
        const resumed = new Promise((resolve) => (resumeRequest = resolve));
        interceptNext(name, (send) => resumed.then(send));
        return resumeRequest;
      },

      failEnvelopeListeners() {
        errorListeners.forEach((onError) => onError(createServerError(ERROR_CODES.serverError)));
      },
    },
  };
}

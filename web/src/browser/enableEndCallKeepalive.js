/**
 * Lets the `endCall` request outlive the page, so that closing the tab stops the ringing. A browser
 * aborts other requests at unload, and Firebase's callables have no `keepalive` option.
 */
export function enableEndCallKeepalive() {
  const browserFetch = window.fetch;
  window.fetch = (resource, options) => {
    const isEndCall = String(resource).endsWith('/endCall');
    return browserFetch(resource, isEndCall ? { ...options, keepalive: true } : options);
  };
}

/**
 * Marks every request `no-store`. React Native's HTTP clients keep a disk cache and have no option
 * to turn it off. Firestore's responses (XMLHttpRequest) and the functions' requests (fetch) name
 * callers and senders, so that cache would be a call log.
 */
export function disableHttpCache() {
  const { XMLHttpRequest: CachingXmlHttpRequest, fetch: fetchWithCache } = globalThis;

  globalThis.XMLHttpRequest = class extends CachingXmlHttpRequest {
    send(body) {
      this.setRequestHeader('Cache-Control', 'no-store');
      super.send(body);
    }
  };

  globalThis.fetch = (input, init) => {
    const headers = new Headers(init?.headers ?? input.headers);
    headers.set('Cache-Control', 'no-store');
    return fetchWithCache(input, { ...init, headers });
  };
}

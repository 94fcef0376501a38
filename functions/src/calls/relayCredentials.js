import { createHmac, randomBytes } from 'node:crypto';

import { MAX_CALL_DURATION_MS, RING_TIMEOUT_MS } from '@fiveline/contract/limits.js';

/** Returns credentials for one call, in the format of coturn's `use-auth-secret`. */
export function createIceServers({ clock, settings }) {
  const expirySeconds = Math.ceil((clock.now() + RING_TIMEOUT_MS + MAX_CALL_DURATION_MS) / 1_000);
  const username = `${expirySeconds}:${randomBytes(12).toString('base64url')}`;
  const credential = createHmac('sha1', settings.relay.secret).update(username).digest('base64');
  return [{ urls: settings.relay.urls, username, credential }];
}

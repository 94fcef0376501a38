// Posts notifications to a gorush server. They name no number and hold no content.

const REQUEST_TIMEOUT_MS = 10_000;
const GORUSH_PLATFORMS = { ios: 1, android: 2 };

const IOS_ALERTS = {
  call: { message: 'Incoming call', sound: 'ringtone.wav', interruption_level: 'time-sensitive' },
  message: { message: 'New message', sound: 'default' },
};

class PushError extends Error {
  name = 'PushError';

  constructor(code) {
    super(`The push gateway did not deliver the notification: ${code}`);
    this.code = code;
  }
}

/** @param {import('../settings.js').Settings['pushGateway']} gateway */
export function createGorushClient(gateway, clock) {
  function createIosFields(payload, expiresAt) {
    return {
      ...IOS_ALERTS[payload.type],
      topic: gateway.iosTopic,
      // iOS uses it as the notification's identifier, by which the app withdraws the notification.
      collapse_id: payload.type,
      push_type: 'alert',
      priority: 'high',
      expiration: Math.ceil(expiresAt / 1_000),
    };
  }

  // Without a title or a message, Android hands the notification to the app's background task.
  function createAndroidFields(expiresAt) {
    const ttlSeconds = Math.max(0, Math.ceil((expiresAt - clock.now()) / 1_000));
    return { android: { priority: 'high', ttl: `${ttlSeconds}s` } };
  }

  return {
    /**
     * @param {{ value: string, platform: 'ios' | 'android' }} token
     * @param {{ type: 'call', roomId: string } | { type: 'message' }} payload
     * @param {{ expiresAt: number }} options When Apple or Google stops trying to deliver.
     */
    async send(token, payload, { expiresAt }) {
      const notification = {
        platform: GORUSH_PLATFORMS[token.platform],
        tokens: [token.value],
        data: payload,
        ...(token.platform === 'ios'
          ? createIosFields(payload, expiresAt)
          : createAndroidFields(expiresAt)),
      };
      const response = await fetch(gateway.url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${gateway.token}` },
        body: JSON.stringify({ notifications: [notification] }),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      if (!response.ok) throw new PushError(`http-${response.status}`);

      // gorush responds with 200 to a failed delivery too, and lists the failure in `logs`.
      const { counts, logs } = await response.json();
      if (counts !== 1 || logs?.length > 0) throw new PushError('rejected');
    },
  };
}

/** Keeps the server's copy of this device's push token current. */
export function createPushTokenService({ backend, identity, pushGateway }) {
  let lastUpload = null;

  async function uploadToken(pushToken) {
    const { publicKey } = identity.getCredentials();
    if (lastUpload?.pushToken === pushToken && lastUpload.publicKey === publicKey) return;
    await identity.runSignedIn(() =>
      backend.updatePushToken({ pushToken, pushPlatform: pushGateway.platform }),
    );
    lastUpload = { pushToken, publicKey };
  }

  return {
    uploadToken,

    async refreshToken() {
      const pushToken = await pushGateway.register();
      if (pushToken !== null) await uploadToken(pushToken);
    },
  };
}

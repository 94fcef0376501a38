/** @returns {{ publicKey: string, secretKey: string }} A random X25519 key pair. */
export function generateKeyPair(sodium) {
  const { publicKey, privateKey } = sodium.crypto_box_keypair();
  return { publicKey: sodium.to_base64(publicKey), secretKey: sodium.to_base64(privateKey) };
}

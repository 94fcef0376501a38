// libsodium's constant for standard base64 with padding, which a data URI requires.
const BASE64_VARIANT_ORIGINAL = 1;

/** Returns a `data:` URI, which React Native's `Image` displays without writing a disk cache. */
export function getImageUri(sodium, jpegBytes) {
  return `data:image/jpeg;base64,${sodium.to_base64(jpegBytes, BASE64_VARIANT_ORIGINAL)}`;
}

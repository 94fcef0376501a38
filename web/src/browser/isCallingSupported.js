/** False in Tor Browser, in some in-app browsers, and on a page that is not served over HTTPS. */
export function isCallingSupported() {
  return Boolean(window.RTCPeerConnection && navigator.mediaDevices?.getUserMedia);
}

/** The clipboard, the share sheet, haptics and screen-capture blocking: each only records. */
export function createFakeSystemServices() {
  const sharedTexts = [];
  const captureBlockKeys = new Set();
  let clipboardText = '';
  let impactCount = 0;

  function setClipboardText(text) {
    clipboardText = text;
  }

  return {
    adapters: {
      clipboard: {
        getText: async () => clipboardText,
        setText: async (text) => setClipboardText(text),
      },
      sharing: {
        async shareText(text) {
          sharedTexts.push(text);
        },
      },
      haptics: {
        playImpact() {
          impactCount += 1;
        },
      },
      screenCapture: {
        async preventCapture(key) {
          captureBlockKeys.add(key);
        },
        async allowCapture(key) {
          captureBlockKeys.delete(key);
        },
      },
    },
    controls: {
      setClipboardText,
      getClipboardText: () => clipboardText,
      getSharedTexts: () => [...sharedTexts],
      getImpactCount: () => impactCount,
      isCaptureBlocked: () => captureBlockKeys.size > 0,
    },
  };
}

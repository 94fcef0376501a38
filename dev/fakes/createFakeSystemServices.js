/** The clipboard, the share sheet, haptics and screen-capture blocking: each only records. */
export function createFakeSystemServices() {
  const sharedTexts = [];
  let clipboardText = '';
  let impactCount = 0;
  let isCaptureBlocked = false;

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
        async preventCapture() {
          isCaptureBlocked = true;
        },
        async allowCapture() {
          isCaptureBlocked = false;
        },
      },
    },
    controls: {
      setClipboardText,
      getClipboardText: () => clipboardText,
      getSharedTexts: () => [...sharedTexts],
      getImpactCount: () => impactCount,
      isCaptureBlocked: () => isCaptureBlocked,
    },
  };
}

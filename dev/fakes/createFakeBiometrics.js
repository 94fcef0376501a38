/** expo-local-authentication. */
export function createFakeBiometrics(platform) {
  const promptTexts = [];
  let method = platform === 'ios' ? 'faceId' : 'fingerprint';
  let result = 'success';

  return {
    adapters: {
      biometrics: {
        getMethod: async () => method,
        async authenticate(promptText) {
          if (!promptText) throw new Error('promptText must be a non-empty string.');
          promptTexts.push(promptText);
          return method === 'none' ? 'failed' : result;
        },
      },
    },
    controls: {
      setBiometricMethod(nextMethod) {
        method = nextMethod;
      },
      /** A promise for `nextResult` keeps the prompt open until it resolves. */
      setBiometricResult(nextResult) {
        result = nextResult;
      },
      getBiometricPrompts: () => [...promptTexts],
    },
  };
}

/** The system's permission prompts. Each appears once; after a denial only Settings changes it. */
export function createFakePermissions() {
  const statuses = {
    microphone: 'undetermined',
    camera: 'undetermined',
    notifications: 'undetermined',
  };
  const promptAnswers = { microphone: 'granted', camera: 'granted', notifications: 'granted' };
  let settingsOpenCount = 0;

  function getPermission(name) {
    if (!(name in statuses)) throw new Error(`name "${name}" is not a PermissionName.`);
    return statuses[name];
  }

  return {
    adapters: {
      permissions: {
        getStatus: async (name) => getPermission(name),
        async requestPermission(name) {
          if (getPermission(name) === 'undetermined') statuses[name] = promptAnswers[name];
          return statuses[name];
        },
        async openSettings() {
          settingsOpenCount += 1;
        },
      },
    },
    controls: {
      getPermission,
      setPermission(name, status) {
        statuses[name] = status;
      },
      setPermissionPromptAnswer(name, status) {
        promptAnswers[name] = status;
      },
      getSettingsOpenCount: () => settingsOpenCount,
    },
  };
}

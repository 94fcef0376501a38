const { withInfoPlist } = require('expo/config-plugins');

/** Keeps a call running in the background, and drops the `fetch` mode of expo-task-manager. */
module.exports = function withAudioBackgroundMode(config) {
  return withInfoPlist(config, (modConfig) => {
    modConfig.modResults.UIBackgroundModes = ['audio'];
    return modConfig;
  });
};

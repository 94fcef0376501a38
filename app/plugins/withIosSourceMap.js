const { withXcodeProject } = require('expo/config-plugins');

/**
 * Makes a release build write a source map, as Android's does by default. Hermes then leaves its
 * debug information, a fifth of the bytecode, out of the app.
 */
module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(SRCROOT)/main.jsbundle.map"',
      'Release',
    );
    return modConfig;
  });
};

const DEV_DIRECTORY_PATTERN = /^(dev|e2e|bench)\/|(^|\/)test\/|\.test\.jsx?$/;
const DEV_PACKAGE_PATTERN =
  /node_modules\/(@fiveline\/dev|libsodium-wrappers|react-native-web|sql\.js)\//;

/** @param {string[]} sources The paths in a source map, from the repository's root. */
export function findDevSources(sources) {
  return sources
    .map((source) => source.replace(/^\//, ''))
    .filter((source) =>
      (source.includes('node_modules/') ? DEV_PACKAGE_PATTERN : DEV_DIRECTORY_PATTERN).test(source),
    );
}

function requireSetting(name, value) {
  if (!value?.trim()) throw new Error(`${name} is not set. See app/.env.example.`);
  return value.trim();
}

/**
 * Returns the deployment's settings. Expo writes each into the bundle at build time, and only where
 * the source spells `process.env.EXPO_PUBLIC_…` out.
 *
 * @throws {Error} With the name of the first missing variable.
 */
export function readSettings() {
  return {
    apiKey: requireSetting(
      'EXPO_PUBLIC_FIREBASE_API_KEY',
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    ),
    projectId: requireSetting(
      'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    ),
    functionsRegion: requireSetting(
      'EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION',
      process.env.EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION,
    ),
    websiteAddress: requireSetting(
      'EXPO_PUBLIC_WEBSITE_ADDRESS',
      process.env.EXPO_PUBLIC_WEBSITE_ADDRESS,
    ),
  };
}

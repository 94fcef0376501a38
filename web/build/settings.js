// The project id and the region become part of the Content-Security-Policy.
const HOST_LABEL = /^[a-z][a-z0-9-]*$/;

const SETTING_FORMATS = {
  VITE_FIREBASE_API_KEY: /^\S+$/,
  VITE_FIREBASE_PROJECT_ID: HOST_LABEL,
  VITE_FIREBASE_FUNCTIONS_REGION: HOST_LABEL,
};

/** @throws {Error} Naming every setting that `environment` lacks or holds in a wrong format. */
export function parseSettings(environment) {
  const problems = Object.entries(SETTING_FORMATS).flatMap(([name, format]) => {
    if (!environment[name]) return [`${name} is not set`];
    return format.test(environment[name]) ? [] : [`${name} does not match ${format}`];
  });
  if (problems.length > 0) throw new Error(`${problems.join('; ')}. See web/.env.example.`);

  return {
    projectId: environment.VITE_FIREBASE_PROJECT_ID,
    functionsRegion: environment.VITE_FIREBASE_FUNCTIONS_REGION,
  };
}

/** Returns the origins of the callable functions, Firestore, sign-in and token refresh. */
export function getBackendOrigins({ projectId, functionsRegion }) {
  return [
    `https://${functionsRegion}-${projectId}.cloudfunctions.net`,
    'https://firestore.googleapis.com',
    'https://identitytoolkit.googleapis.com',
    'https://securetoken.googleapis.com',
  ];
}

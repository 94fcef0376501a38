// Settings that the local servers and the dev entry points share.

export const LOOPBACK_HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-fiveline';
export const FUNCTIONS_REGION = 'us-central1';

export const FIREBASE_SETTINGS = {
  apiKey: 'demo-api-key',
  projectId: PROJECT_ID,
  functionsRegion: FUNCTIONS_REGION,
};

/** Tests add this to every port, so that they can run beside `npm run dev`. */
export const TEST_PORT_OFFSET = 10_000;

const BASE_PORTS = {
  preview: 8081,
  website: 5173,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  relay: 3478,
  pushGateway: 8088,
  networkShaper: 8089,
  // The Firebase CLI opens these too.
  hub: 4400,
  logging: 4500,
  firestoreWebSocket: 9150,
  eventarc: 9299,
  tasks: 9499,
};

export function getPorts(portOffset = 0) {
  return Object.fromEntries(
    Object.entries(BASE_PORTS).map(([name, port]) => [name, port + portOffset]),
  );
}

/**
 * Returns the ports of the stack that serves the current page.
 *
 * @param {'preview' | 'website'} pageName
 */
export function getPortsOfPage(pageName) {
  return getPorts(Number(location.port) - BASE_PORTS[pageName]);
}

export function getOrigin(port, host = LOOPBACK_HOST) {
  return `http://${host}:${port}`;
}

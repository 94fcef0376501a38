import { createBackend } from '@fiveline/client/backend/createBackend.js';
import { initializeFirebase } from '@fiveline/client/backend/initializeFirebase.js';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { FIREBASE_SETTINGS, LOOPBACK_HOST, getOrigin } from './settings.js';

/** @param {{ host?: string, ports: { auth, firestore, functions }, appName?: string }} options */
export function createEmulatorBackend({ host = LOOPBACK_HOST, ports, appName = 'dev' }) {
  const firebase = initializeFirebase(FIREBASE_SETTINGS, appName);
  connectAuthEmulator(firebase.auth, getOrigin(ports.auth, host), { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return createBackend(firebase);
}

import { initializeApp } from 'firebase/app';
import { inMemoryPersistence, initializeAuth } from 'firebase/auth';
import {
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  setLogLevel,
} from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/**
 * Creates Firebase clients that hold their sign-in and their documents in memory only.
 *
 * @param {{ apiKey: string, projectId: string, functionsRegion: string }} settings
 * @param {string} [appName] Distinguishes several clients in one JavaScript context.
 */
export function initializeFirebase({ apiKey, projectId, functionsRegion }, appName = 'fiveline') {
  // Firestore's own log lines can hold document paths and query values.
  setLogLevel('silent');
  const app = initializeApp(
    { apiKey, projectId },
    { name: appName, automaticDataCollectionEnabled: false },
  );
  return {
    app,
    auth: initializeAuth(app, { persistence: inMemoryPersistence }),
    firestore: initializeFirestore(app, {
      localCache: memoryLocalCache({ garbageCollector: memoryEagerGarbageCollector() }),
    }),
    functions: getFunctions(app, functionsRegion),
  };
}

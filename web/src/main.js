import { startWebsite } from './startWebsite.jsx';

async function loadBackend() {
  const [{ createBackend }, { initializeFirebase }] = await Promise.all([
    import('@fiveline/client/backend/createBackend.js'),
    import('@fiveline/client/backend/initializeFirebase.js'),
  ]);
  const firebase = initializeFirebase({
    apiKey: import.meta.env.VITE_FIREBASE_API_KEY,
    projectId: import.meta.env.VITE_FIREBASE_PROJECT_ID,
    functionsRegion: import.meta.env.VITE_FIREBASE_FUNCTIONS_REGION,
  });
  return createBackend(firebase);
}

startWebsite({ loadBackend });

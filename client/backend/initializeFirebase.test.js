import { deleteApp } from 'firebase/app';
import { expect, onTestFinished, test } from 'vitest';

import { initializeFirebase } from './initializeFirebase.js';

test('initializes from the settings alone, as the production entry points do', () => {
  const settings = { apiKey: 'key', projectId: 'demo-settings', functionsRegion: 'europe-west1' };

  const { app, functions } = initializeFirebase(settings);
  onTestFinished(() => deleteApp(app));

  expect(functions.region).toBe('europe-west1');
});

// The production entry point.

import { createBackend } from '@fiveline/client/backend/createBackend.js';
import { initializeFirebase } from '@fiveline/client/backend/initializeFirebase.js';

import { registerApp } from './registerApp';
import { readSettings } from './src/readSettings';

const { websiteAddress, ...firebaseSettings } = readSettings();

registerApp({
  backend: createBackend(initializeFirebase(firebaseSettings)),
  config: { websiteAddress },
});

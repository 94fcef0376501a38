import { expect, test } from 'vitest';

import { getBackendOrigins, parseSettings } from './settings.js';

const ENVIRONMENT = {
  VITE_FIREBASE_API_KEY: 'example-key',
  VITE_FIREBASE_PROJECT_ID: 'example-project',
  VITE_FIREBASE_FUNCTIONS_REGION: 'europe-west1',
};

test.each(Object.keys(ENVIRONMENT))('names %s when it is empty', (name) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name} is not set`);
});

test('names every missing setting at once', () => {
  expect(() => parseSettings({})).toThrow(/API_KEY.*PROJECT_ID.*FUNCTIONS_REGION/);
});

test('refuses a project id that would add a source to the Content-Security-Policy', () => {
  const environment = { ...ENVIRONMENT, VITE_FIREBASE_PROJECT_ID: 'example *' };

  expect(() => parseSettings(environment)).toThrow('VITE_FIREBASE_PROJECT_ID does not match');
});

test("allows the functions of the operator's project", () => {
  const origins = getBackendOrigins(parseSettings(ENVIRONMENT));

  expect(origins).toContain('https://europe-west1-example-project.cloudfunctions.net');
});

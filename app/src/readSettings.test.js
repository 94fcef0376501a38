import { readSettings } from './readSettings';

const VARIABLES = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project-id',
  EXPO_PUBLIC_FIREBASE_FUNCTIONS_REGION: 'europe-west1',
  EXPO_PUBLIC_WEBSITE_ADDRESS: 'call.example.org ',
};

beforeEach(() => {
  Object.assign(process.env, VARIABLES);
});

test('reads and trims every setting', () => {
  expect(readSettings()).toEqual({
    apiKey: 'api-key',
    projectId: 'project-id',
    functionsRegion: 'europe-west1',
    websiteAddress: 'call.example.org',
  });
});

test.each(Object.keys(VARIABLES))('names %s when it is empty', (name) => {
  process.env[name] = '';

  expect(readSettings).toThrow(`${name} is not set`);
});

import { ESLint } from 'eslint';
import { expect, test } from 'vitest';

import { REPOSITORY_DIRECTORY } from './stack/paths.js';

const eslint = new ESLint({ cwd: REPOSITORY_DIRECTORY });

async function listViolatedRules(directory, specifier) {
  const filePath = `${directory}/example.js`;
  const [{ messages }] = await eslint.lintText(`import '${specifier}';\n`, { filePath });
  return [...new Set(messages.map(({ ruleId }) => ruleId))];
}

test.each([
  ['app', '@fiveline/dev/settings.js'],
  ['app', '../dev/settings.js'],
  ['app/src/screens/home', 'firebase/auth'],
  ['app/src/screens/home', 'expo-clipboard'],
  ['app/src/screens/home', '../../native/images'],
  ['app/src/screens/home', 'lucide-react-native'],
  ['app/src/hooks', '@fiveline/client/backend/requests.js'],
  ['app/src/components/ui', '../../screens/home/HomeScreen'],
  ['app/src/store', '../hooks/useServices'],
  ['app/src/services', '../store'],
  ['app/src/services', '../../test/calls'],
  ['client', 'react'],
  ['client', 'firebase/app'],
  ['client', '../app/src/App.jsx'],
  ['web/src', '@fiveline/app/src/App.jsx'],
  ['functions/src', '../../client/logError.js'],
  ['functions/contract', '../src/errors.js'],
])('%s may not import %s', async (directory, specifier) => {
  expect(await listViolatedRules(directory, specifier)).toEqual(['no-restricted-imports']);
});

test.each([
  ['app/src/native', 'expo-clipboard'],
  ['app/src/screens/home', '../../components/ui/Button'],
  ['client/backend', 'firebase/app'],
  ['functions/contract', 'valibot'],
])('%s may import %s', async (directory, specifier) => {
  expect(await listViolatedRules(directory, specifier)).toEqual([]);
});

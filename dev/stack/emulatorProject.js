// The Firebase project that the emulators run. It is generated outside the repository, because the
// CLI reads parameters and secrets only from the functions' source directory and writes logs there.

import { mkdir, readFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { REPOSITORY_DIRECTORY } from './paths.js';

const FUNCTIONS_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'functions');

function formatDotenv(values) {
  return Object.entries(values)
    .map(([name, value]) => `${name}=${JSON.stringify(String(value))}\n`)
    .join('');
}

function createFirebaseConfig({ host, ports }) {
  const getAddress = (name) => ({ host, port: ports[name] });
  return {
    firestore: { rules: path.join(REPOSITORY_DIRECTORY, 'firestore.rules') },
    functions: { source: 'functions', ignore: ['*.test.js', 'test'] },
    emulators: {
      auth: getAddress('auth'),
      firestore: { ...getAddress('firestore'), websocketPort: ports.firestoreWebSocket },
      functions: getAddress('functions'),
      hub: getAddress('hub'),
      logging: getAddress('logging'),
      eventarc: getAddress('eventarc'),
      tasks: getAddress('tasks'),
      ui: { enabled: false },
      // Each server test file has a project id of its own.
      singleProjectMode: false,
    },
  };
}

export async function writeEmulatorProject({
  directory,
  host,
  ports,
  parameters,
  secrets,
  functionsEntry = path.join(import.meta.dirname, 'functionsEntry.js'),
}) {
  const manifest = JSON.parse(await readFile(path.join(FUNCTIONS_DIRECTORY, 'package.json')));
  const contentByPath = {
    'firebase.json': JSON.stringify(createFirebaseConfig({ host, ports })),
    'functions/package.json': JSON.stringify({
      ...manifest,
      engines: { node: String(parseInt(process.versions.node)) },
    }),
    'functions/index.js': `export * from '${pathToFileURL(functionsEntry)}';\n`,
    'functions/.env.local': formatDotenv(parameters),
    'functions/.secret.local': formatDotenv(secrets),
    // The CLI's own settings: no login, and a message of the day that needs no download.
    'configstore/firebase-tools.json': JSON.stringify({ motd: { fetched: Date.now() } }),
  };
  for (const [relativePath, content] of Object.entries(contentByPath)) {
    const filePath = path.join(directory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
  }

  // The emulator resolves the Firebase SDKs from its source directory, and watches it for changes.
  const linkDirectory = (target, name) =>
    symlink(target, path.join(directory, 'functions', name), 'junction');
  await linkDirectory(path.join(REPOSITORY_DIRECTORY, 'node_modules'), 'node_modules');
  await linkDirectory(FUNCTIONS_DIRECTORY, 'source');
}

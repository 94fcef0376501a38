import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readFile, readdir, readlink, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { execa } from 'execa';
import { vi } from 'vitest';

import { LOOPBACK_HOST } from '../../dev/settings.js';

const CONFIG_PATH = path.join(import.meta.dirname, '../../relay/turnserver.conf');
const PORT = 23_478;
const TLS_PORT = 25_349;
const STARTUP_TIMEOUT_MS = 20_000;

async function requireListener(port) {
  const socket = connect(port, LOOPBACK_HOST);
  await once(socket, 'connect');
  socket.destroy();
}

async function listOpenFileNames(pid) {
  const descriptorDirectory = `/proc/${pid}/fd`;
  const descriptors = await readdir(descriptorDirectory);
  // A socket's descriptor can close between the two reads.
  const links = await Promise.allSettled(
    descriptors.map((descriptor) => readlink(path.join(descriptorDirectory, descriptor))),
  );
  const filePaths = links
    .map(({ value }) => value)
    .filter((target) => target?.startsWith('/') && target !== '/dev/null');
  return [...new Set(filePaths.map((filePath) => path.basename(filePath)))];
}

/** Starts coturn on loopback with the production file, and the settings of host.conf.example. */
export async function startCoturn() {
  const directory = await mkdtemp(path.join(tmpdir(), 'fiveline-relay-'));
  const certificatePath = path.join(directory, 'certificate.pem');
  const keyPath = path.join(directory, 'key.pem');
  await execa`openssl req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=localhost
    -keyout ${keyPath} -out ${certificatePath}`;

  const secret = randomBytes(32).toString('hex');
  const hostSettings = [
    `--listening-ip=${LOOPBACK_HOST}`,
    `--relay-ip=${LOOPBACK_HOST}`,
    `--allowed-peer-ip=${LOOPBACK_HOST}`,
    // This lifts only the built-in refusal of loopback. `denied-peer-ip` still applies.
    '--allow-loopback-peers',
    `--listening-port=${PORT}`,
    `--tls-listening-port=${TLS_PORT}`,
    `--cert=${certificatePath}`,
    `--pkey=${keyPath}`,
    `--static-auth-secret=${secret}`,
    // These two keep coturn out of the system's directories.
    `--userdb=${path.join(directory, 'users.db')}`,
    '--pidfile=',
  ];
  // Without stdbuf, log lines would wait in the buffer of stdout, unseen by the tests.
  const subprocess = execa('stdbuf', ['-oL', 'turnserver', '-c', CONFIG_PATH, ...hostSettings], {
    cwd: directory,
    all: true,
    reject: false,
  });
  let output = '';
  subprocess.all.on('data', (chunk) => (output += chunk));

  async function stop() {
    subprocess.kill();
    await subprocess;
    await rm(directory, { recursive: true, force: true });
  }

  try {
    await vi.waitFor(() => Promise.all([PORT, TLS_PORT].map(requireListener)), STARTUP_TIMEOUT_MS);
  } catch (error) {
    await stop();
    throw new Error(`turnserver did not start. Is coturn installed?\n${output}`, { cause: error });
  }

  return {
    secret,
    certificate: await readFile(certificatePath, 'utf8'),
    urls: {
      udp: `turn:${LOOPBACK_HOST}:${PORT}?transport=udp`,
      tcp: `turn:${LOOPBACK_HOST}:${PORT}?transport=tcp`,
      tls: `turns:${LOOPBACK_HOST}:${TLS_PORT}?transport=tcp`,
    },
    getOutputLines: () => output.split('\n').filter(Boolean),
    listOpenFileNames: () => listOpenFileNames(subprocess.pid),
    stop,
  };
}

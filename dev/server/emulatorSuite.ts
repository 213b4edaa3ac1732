import type { ChildProcess } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { z } from 'zod';

import { LOOPBACK_HOST } from './addresses';
import {
  killProcess,
  spawnServer,
  waitUntilResolvedOrTimeout,
  type ServerProcess,
} from './processes';
import firebaseConfig from '../../firebase.json';
import { EMULATOR_FIREBASE_OPTIONS } from '../emulators';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
// Beside firebase.json, because the CLI resolves the rules and functions relative to its config.
const LAN_CONFIG_PATH = path.join(ROOT_DIRECTORY, 'firebase.lan.json');
// The ports open before the functions have loaded, so readiness is read from the CLI's output.
const READY_MESSAGE = 'All emulators ready';
const STARTUP_COMPLETION_TIMEOUT_MS = 15_000;

const { auth, firestore, functions } = firebaseConfig.emulators;

export const EMULATOR_PORTS = {
  'Auth emulator': auth.port,
  'Firestore emulator': firestore.port,
  'Functions emulator': functions.port,
  'Emulator Hub': 4400,
};

/** The variables that point firebase-admin at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${auth.port}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${firestore.port}`,
};

const hubResponseSchema = z.object({ firestore: z.object({ pid: z.int().positive() }) });

interface EmulatorSuite extends ServerProcess {
  /** Resolves when every emulator is ready; stays pending if the CLI exits first. */
  ready: Promise<void>;
}

/** The CLI has no host flag, so listening on every interface takes a copy of firebase.json. */
function writeLanConfig(): string {
  const host = '0.0.0.0';
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { ...auth, host },
    firestore: { ...firestore, host },
    functions: { ...functions, host },
  };
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify({ ...firebaseConfig, emulators }));
  return LAN_CONFIG_PATH;
}

/** Prints each line of the CLI's output, and resolves at READY_MESSAGE. */
function forwardOutput({ stdout }: ChildProcess): Promise<void> {
  if (stdout === null) {
    throw new Error('stdout of the Firebase CLI is null; expected a pipe');
  }
  return new Promise((resolve) => {
    createInterface({ input: stdout }).on('line', (line) => {
      console.log(line);
      if (line.includes(READY_MESSAGE)) {
        resolve();
      }
    });
  });
}

async function fetchFirestorePid(): Promise<number> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${EMULATOR_PORTS['Emulator Hub']}/emulators`,
  );
  return hubResponseSchema.parse(await response.json()).firestore.pid;
}

export function startEmulatorSuite(isLan: boolean): EmulatorSuite {
  const args = [
    'emulators:start',
    `--project=${EMULATOR_FIREBASE_OPTIONS.projectId}`,
    `--config=${isLan ? writeLanConfig() : 'firebase.json'}`,
    '--only=auth,firestore,functions',
    '--log-verbosity=QUIET',
  ];
  const cli = spawnServer('firebase', args, {
    cwd: ROOT_DIRECTORY,
    env: { ...process.env, METADATA_SERVER_DETECTION: 'none' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });

  let firestorePid: number | null = null;
  const ready = forwardOutput(cli.child).then(async () => {
    firestorePid = await fetchFirestorePid();
  });

  async function stop(): Promise<void> {
    // A CLI that is signalled during start-up can still spawn Java after its own shutdown.
    const startupEnded = Promise.any([ready, cli.exited]);
    await waitUntilResolvedOrTimeout(startupEnded, STARTUP_COMPLETION_TIMEOUT_MS);
    await cli.stop();
    // Java has its own process group, so it survives a CLI that crashed or was killed.
    if (firestorePid !== null && (await cli.exited) !== 0) {
      killProcess(firestorePid);
    }
    rmSync(LAN_CONFIG_PATH, { force: true });
  }

  return { ...cli, ready, stop };
}

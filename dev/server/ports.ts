import { connect } from 'node:net';
import { setTimeout } from 'node:timers/promises';

import { LOOPBACK_HOST } from './addresses';

const POLL_INTERVAL_MS = 200;

function isPortInUse(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const socket = connect(port, LOOPBACK_HOST, () => {
      socket.destroy();
      resolve(true);
    });
    socket.on('error', () => resolve(false));
  });
}

export async function requireFreePort(port: number, serverName: string): Promise<void> {
  if (await isPortInUse(port)) {
    throw new Error(`Port ${port} (${serverName}) is in use. Stop the process that listens on it.`);
  }
}

/** Resolves when port accepts connections, and rejects when abortSignal aborts. */
export async function waitForPort(port: number, abortSignal: AbortSignal): Promise<void> {
  while (!(await isPortInUse(port))) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal: abortSignal });
  }
}

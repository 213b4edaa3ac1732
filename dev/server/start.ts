// Starts the emulators, seeds them and starts Metro. With --lan, a phone can reach both;
// --host <address> overrides the detected LAN address, which can belong to a VPN or a bridge.
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { getLanHost, getMetroUrl, getPhotoBaseUrl, LOOPBACK_HOST, METRO_PORT } from './addresses';
import { EMULATOR_ENVIRONMENT, EMULATOR_PORTS, startEmulatorSuite } from './emulatorSuite';
import { startMetro } from './metro';
import { requireFreePort, waitForPort } from './ports';
import { requireCommand, type ServerProcess } from './processes';
import { seedEmulators } from '../seed/seedEmulators';

const shutdown = new AbortController();
const shutdownRequested = once(shutdown.signal, 'abort');
const servers: ServerProcess[] = [];

function reportFailure(message: string): void {
  // A failure during shutdown is a consequence of stopping the servers.
  if (!shutdown.signal.aborted) {
    console.error(`\n${message}`);
    process.exitCode = 1;
  }
}

/** Stops server at shutdown, and shuts down when server exits. */
function registerServer(serverName: string, server: ServerProcess): void {
  servers.push(server);
  void server.exited.then((exitCode) => {
    // In a terminal, Expo reads Ctrl+C as a key press and exits with code 0.
    if (exitCode !== 0) {
      reportFailure(`${serverName} exited with ${exitCode ?? server.child.signalCode}.`);
    }
    shutdown.abort();
  });
}

async function checkPrerequisites(): Promise<void> {
  requireCommand('java', '-version', 'Install Java 17 or later and add it to PATH.');
  requireCommand('firebase', '--version', 'Install it with "npm install -g firebase-tools@14".');
  for (const [serverName, port] of Object.entries({ ...EMULATOR_PORTS, Metro: METRO_PORT })) {
    await requireFreePort(port, serverName);
  }
}

function parseOptions(): { isLan: boolean; host: string } {
  const { values } = parseArgs({ options: { lan: { type: 'boolean' }, host: { type: 'string' } } });
  if (values.lan) {
    return { isLan: true, host: values.host ?? getLanHost() };
  }
  if (values.host !== undefined) {
    throw new Error('--host requires --lan.');
  }
  return { isLan: false, host: LOOPBACK_HOST };
}

async function startServers(): Promise<void> {
  const { isLan, host } = parseOptions();
  await checkPrerequisites();

  shutdown.signal.throwIfAborted();
  const emulatorSuite = startEmulatorSuite(isLan);
  registerServer('The Firebase CLI', emulatorSuite);
  await emulatorSuite.ready;

  shutdown.signal.throwIfAborted();
  Object.assign(process.env, EMULATOR_ENVIRONMENT);
  await seedEmulators(getPhotoBaseUrl(host));

  shutdown.signal.throwIfAborted();
  registerServer('Metro', startMetro(host, isLan));
  await waitForPort(METRO_PORT, shutdown.signal);

  console.log(`
Bramble is running. Press Ctrl+C to stop.
  Preview:      ${getMetroUrl(host)}
  Test logins:  dev/testLogins.ts
`);
}

async function runLauncher(): Promise<void> {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => shutdown.abort());
  }
  startServers().catch((error: unknown) => {
    reportFailure(error instanceof Error ? error.message : String(error));
    shutdown.abort();
  });

  await shutdownRequested;
  await Promise.all(servers.map((server) => server.stop()));
  // An interrupted seed would otherwise keep retrying against the stopped emulators.
  process.exit();
}

void runLauncher();

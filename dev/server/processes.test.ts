import { once } from 'node:events';

import { requireCommand, spawnServer } from './processes';

test('requireCommand gives the install hint when the command is missing', () => {
  expect(() => requireCommand('bramble-missing-command', '--version', 'Install it.')).toThrow(
    '"bramble-missing-command --version" failed. Install it.',
  );
});

test('requireCommand accepts an installed command', () => {
  expect(() => requireCommand(process.execPath, '--version', 'Install it.')).not.toThrow();
});

test('exited resolves with the exit code', async () => {
  const server = spawnServer('sh', ['-c', 'exit 3'], {});

  expect(await server.exited).toBe(3);
});

test('stop lets the server handle SIGTERM', async () => {
  const server = spawnServer('sh', ['-c', 'trap "exit 0" TERM; echo started; read line'], {});
  await once(server.child.stdout, 'data');

  await server.stop();

  expect(await server.exited).toBe(0);
});

test('stop ends a subprocess that outlived the server', async () => {
  const server = spawnServer('sh', ['-c', 'tail -f /dev/null & exit 1'], {});
  // "close" is emitted only after every process that inherited the pipes has exited.
  const closed = once(server.child, 'close');
  await server.exited;

  await server.stop();

  expect(await closed).toEqual([1, null]);
});

import { once } from 'node:events';
import { createServer } from 'node:net';

import { requireFreePort, waitForPort } from './ports';

let server;
let port;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  port = server.address().port;
});

afterEach(() => {
  server.close();
});

test('requireFreePort names the port and the server when the port is in use', async () => {
  await expect(requireFreePort(port, 'Metro')).rejects.toThrow(`Port ${port} (Metro) is in use.`);
});

test('requireFreePort accepts a closed port', async () => {
  await once(server.close(), 'close');

  await expect(requireFreePort(port, 'Metro')).resolves.toBeUndefined();
});

test('waitForPort resolves when the port accepts connections', async () => {
  await expect(waitForPort(port, new AbortController().signal)).resolves.toBeUndefined();
});

test('waitForPort rejects when aborted before the port opens', async () => {
  await once(server.close(), 'close');

  await expect(waitForPort(port, AbortSignal.abort())).rejects.toThrow('aborted');
});

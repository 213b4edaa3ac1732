import { networkInterfaces } from 'node:os';

export const LOOPBACK_HOST = '127.0.0.1';
export const METRO_PORT = 8081;

/** Returns the address at which a phone on the same network reaches this computer. */
export function getLanHost(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal);
  if (lanInterface === undefined) {
    throw new Error('No LAN IPv4 address found. Join a network or pass --host <address>.');
  }
  return lanInterface.address;
}

export function getMetroUrl(host: string): string {
  return `http://${host}:${METRO_PORT}`;
}

/** Metro serves dev/public at its root. */
export function getPhotoBaseUrl(host: string): string {
  return `${getMetroUrl(host)}/photos`;
}

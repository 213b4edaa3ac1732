export const LOOPBACK_HOST = '127.0.0.1';
export const METRO_PORT = 8081;

export function getMetroUrl(host: string): string {
  return `http://${host}:${METRO_PORT}`;
}

/** Metro serves dev/public at its root. */
export function getPhotoBaseUrl(host: string): string {
  return `${getMetroUrl(host)}/photos`;
}

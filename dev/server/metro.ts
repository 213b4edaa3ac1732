import path from 'node:path';

import { METRO_PORT } from './addresses';
import { spawnServer, type ServerProcess } from './processes';

const DEV_DIRECTORY = path.resolve(__dirname, '..');

/** host is the address at which the app reaches both Metro and the emulators. */
export function startMetro(host: string, isLan: boolean): ServerProcess {
  const args = [
    require.resolve('expo/bin/cli'),
    'start',
    '--dev-client',
    `--port=${METRO_PORT}`,
    isLan ? '--lan' : '--localhost',
  ];
  return spawnServer(process.execPath, args, {
    cwd: DEV_DIRECTORY,
    env: {
      ...process.env,
      EXPO_PUBLIC_EMULATOR_HOST: host,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      // These three keep Expo from making network requests.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // A phone cannot open the loopback address.
      EXPO_NO_QR_CODE: isLan ? '0' : '1',
    },
    stdio: 'inherit',
  });
}

/** A phone reaches the emulators at the computer's LAN address. */
export const EMULATOR_HOST = String(process.env.EXPO_PUBLIC_EMULATOR_HOST ?? '127.0.0.1');

export const DEV_CONTACT_EMAIL = 'hello@bramble.example';

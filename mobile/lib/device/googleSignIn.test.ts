import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createGoogleSignIn } from './googleSignIn';

jest.mock('expo-web-browser');
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    CryptoEncoding: { BASE64: 'base64' },
    getRandomValues: (array) => nodeCrypto.randomFillSync(array),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      nodeCrypto.createHash(algorithm).update(text).digest(encoding),
  };
});

/** Makes the browser redirect with the state of the request and params. */
function mockRedirect(params) {
  jest.mocked(openAuthSessionAsync).mockImplementation(async (authUrl, redirectUri) => {
    const state = new URL(authUrl).searchParams.get('state');
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...params })}` };
  });
}

function getAuthorizationParams() {
  const [authUrl] = jest.mocked(openAuthSessionAsync).mock.lastCall;
  return Object.fromEntries(new URL(authUrl).searchParams);
}

const googleSignIn = createGoogleSignIn('client-id');

beforeEach(() => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue(Response.json({ id_token: 'id-token', access_token: 'access-token' }));
});

test('requestCredential requests a code that redirects to the application id', async () => {
  mockRedirect({ code: 'auth-code' });

  await googleSignIn.requestCredential();

  expect(getAuthorizationParams()).toMatchObject({
    client_id: 'client-id',
    response_type: 'code',
    redirect_uri: 'london.bramble.app:/oauthredirect',
    scope: 'openid email profile',
  });
});

test('requestCredential exchanges the code with the verifier of its PKCE challenge', async () => {
  mockRedirect({ code: 'auth-code' });

  await googleSignIn.requestCredential();

  const tokenParams = new URLSearchParams(jest.mocked(fetch).mock.lastCall[1].body);
  const verifierHash = createHash('sha256')
    .update(tokenParams.get('code_verifier'))
    .digest('base64url');
  expect(tokenParams.get('code')).toBe('auth-code');
  expect(verifierHash).toBe(getAuthorizationParams().code_challenge);
});

test('requestCredential returns a Firebase credential with the ID token', async () => {
  mockRedirect({ code: 'auth-code' });

  expect(await googleSignIn.requestCredential()).toMatchObject({
    providerId: 'google.com',
    idToken: 'id-token',
  });
});

test.each(['cancel', 'dismiss'])(
  'requestCredential returns null for the browser result "%s"',
  async (type) => {
    jest.mocked(openAuthSessionAsync).mockResolvedValue({ type });

    expect(await googleSignIn.requestCredential()).toBeNull();
  },
);

test('requestCredential returns null when the user refuses consent', async () => {
  mockRedirect({ error: 'access_denied' });

  expect(await googleSignIn.requestCredential()).toBeNull();
});

test.each([
  [{ error: 'invalid_request' }, 'invalid_request'],
  [{ code: 'auth-code', state: 'other-state' }, 'state_mismatch'],
])('requestCredential rejects the redirect %j with code %s', async (params, expectedCode) => {
  mockRedirect(params);

  await expect(googleSignIn.requestCredential()).rejects.toMatchObject({ code: expectedCode });
});

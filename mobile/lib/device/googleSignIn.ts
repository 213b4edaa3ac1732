import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { type AuthCredential, GoogleAuthProvider } from 'firebase/auth';
import { Platform } from 'react-native';

import appManifest from '../../app.json';
import type { ProviderSignIn } from '../services';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** Google redirects a native client to the scheme that equals its application id. */
function getRedirectUri(): string {
  const { ios, android } = appManifest.expo;
  return `${Platform.OS === 'ios' ? ios.bundleIdentifier : android.package}:/oauthredirect`;
}

async function requestCredential(clientId: string): Promise<AuthCredential | null> {
  const redirectUri = getRedirectUri();
  // AuthRequest defaults to the authorization code flow with PKCE.
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email', 'profile'],
    prompt: Prompt.SelectAccount,
  });

  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  // A closed browser gives no params; Cancel on Google's consent page gives access_denied.
  if (!('params' in result) || result.params.error === 'access_denied') {
    return null;
  }
  if (result.error) {
    throw result.error;
  }
  const { code } = result.params;
  if (!code || !request.codeVerifier) {
    throw new Error('Google authorization finished without a code or codeVerifier');
  }

  const { idToken, accessToken } = await exchangeCodeAsync(
    { clientId, redirectUri, code, extraParams: { code_verifier: request.codeVerifier } },
    GOOGLE_ENDPOINTS,
  );
  return GoogleAuthProvider.credential(idToken, accessToken);
}

export function createGoogleSignIn(clientId: string): ProviderSignIn {
  return { requestCredential: () => requestCredential(clientId) };
}

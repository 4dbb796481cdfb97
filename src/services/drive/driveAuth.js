import { AuthRequest, exchangeCodeAsync, refreshAsync, TokenError } from 'expo-auth-session';
import { AppError } from '../../domain/errors';
import { runWithIdleTimeout } from './timeout';

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const TOKENS_KEY = 'driveTokens';
const EXPIRY_MARGIN_MS = 60_000;

const DISCOVERY = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/** The token endpoint calls have no timeout of their own. */
function requestTokens(sendTokenRequest) {
  return runWithIdleTimeout(async () => {
    try {
      return await sendTokenRequest();
    } catch (error) {
      if (!(error instanceof TokenError)) {
        throw new AppError('offline', 'token request received no response');
      }
      const code = error.code === 'invalid_grant' ? 'reconnect' : 'signInFailed';
      throw new AppError(code, `token request was rejected with ${error.code}`);
    }
  });
}

/** Google sign-in with PKCE. `clientId` is undefined in a build without Drive backup. */
export function createDriveAuth({ clientId, applicationId, secureStore, clock }) {
  const redirectUri = `${applicationId}:/oauthredirect`;

  function saveTokens({ accessToken, expiresIn = 0 }, refreshToken) {
    const expiresAtMs = clock.getNow().getTime() + expiresIn * 1000;
    const tokens = { accessToken, refreshToken, expiresAtMs };
    return secureStore.setItem(TOKENS_KEY, JSON.stringify(tokens));
  }

  return {
    isConfigured: Boolean(clientId),

    /** Resolves to false if the user closes the browser or declines, or `signal` is aborted. */
    async signIn(signal) {
      // A plain AuthRequest, because the Google provider adds the profile and email scopes.
      const request = new AuthRequest({
        clientId,
        redirectUri,
        scopes: [SCOPE],
        prompt: ['select_account', 'consent'],
      });
      const result = await request.promptAsync(DISCOVERY);
      if (result.type === 'error' && result.params.error !== 'access_denied') {
        throw new AppError('signInFailed', `authorization failed with ${result.error?.code}`);
      }
      if (result.type !== 'success') return false;

      const exchangeConfig = {
        clientId,
        redirectUri,
        code: result.params.code,
        extraParams: { code_verifier: request.codeVerifier },
      };
      const response = await requestTokens(() => exchangeCodeAsync(exchangeConfig, DISCOVERY));
      if (!response.scope?.split(' ').includes(SCOPE)) {
        throw new AppError('scopeDenied', `granted scope "${response.scope}" lacks ${SCOPE}`);
      }
      if (signal?.aborted) return false;
      await saveTokens(response, response.refreshToken);
      return true;
    },

    async getAccessToken({ forceRefresh }) {
      const tokens = JSON.parse(await secureStore.getItem(TOKENS_KEY));
      if (!tokens?.refreshToken) throw new AppError('reconnect', 'no refresh token is stored');
      const isFresh = clock.getNow().getTime() < tokens.expiresAtMs - EXPIRY_MARGIN_MS;
      if (isFresh && !forceRefresh) return tokens.accessToken;

      const { refreshToken } = tokens;
      const response = await requestTokens(() =>
        refreshAsync({ clientId, refreshToken }, DISCOVERY),
      );
      // A refresh response omits an unchanged refresh token.
      await saveTokens(response, response.refreshToken ?? refreshToken);
      return response.accessToken;
    },

    /** Does not revoke the grant, because revoking can delete the app's data on Drive. */
    signOut: () => secureStore.removeItem(TOKENS_KEY),
  };
}

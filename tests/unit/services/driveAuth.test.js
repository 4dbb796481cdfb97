import { openAuthSessionAsync } from 'expo-web-browser';
import { createFakeStorage } from '../../../dev/fakes/storage';
import { createFakeClock } from '../../../dev/fakes/system';
import { createDriveAuth } from '../../../src/services/drive/driveAuth';

// expo-auth-session runs unmocked, above a mocked browser, digest and fetch.
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {},
  CryptoEncoding: {},
  getRandomValues: (bytes) => globalThis.crypto.getRandomValues(bytes),
  digestStringAsync: async (_algorithm, text) => `digest-${text}`,
}));

const SCOPE = 'https://www.googleapis.com/auth/drive.appdata';
const TOKEN_RESPONSE = {
  access_token: 'first',
  refresh_token: 'refresh',
  expires_in: 3600,
  scope: SCOPE,
};

let auth;
let clock;
let secureStore;

function setTokenResponse(body) {
  const text = JSON.stringify(body);
  const headers = new Map([['content-type', 'application/json']]);
  globalThis.fetch = jest.fn(async () => ({
    headers,
    json: async () => body,
    text: async () => text,
  }));
}

function setRedirectQuery(query) {
  openAuthSessionAsync.mockImplementation(async (url, redirectUri) => ({
    type: 'success',
    url: `${redirectUri}?state=${new URL(url).searchParams.get('state')}&${query}`,
  }));
}

const getAuthorizationParams = () =>
  Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
const getTokenParams = () => Object.fromEntries(new URLSearchParams(fetch.mock.lastCall[1].body));

beforeEach(() => {
  clock = createFakeClock();
  secureStore = createFakeStorage();
  auth = createDriveAuth({ clientId: 'client', applicationId: 'app.enoughly', secureStore, clock });
  setRedirectQuery('code=authorization-code');
  setTokenResponse(TOKEN_RESPONSE);
});

describe('signIn', () => {
  it('requests only the app data scope, with PKCE', async () => {
    await auth.signIn();
    expect(getAuthorizationParams()).toEqual({
      client_id: 'client',
      redirect_uri: 'app.enoughly:/oauthredirect',
      response_type: 'code',
      scope: SCOPE,
      prompt: 'select_account consent',
      code_challenge_method: 'S256',
      code_challenge: expect.any(String),
      state: expect.any(String),
    });
  });

  it('exchanges the code with the verifier of its challenge', async () => {
    await auth.signIn();
    expect(getTokenParams()).toEqual({
      grant_type: 'authorization_code',
      client_id: 'client',
      redirect_uri: 'app.enoughly:/oauthredirect',
      code: 'authorization-code',
      code_verifier: getAuthorizationParams().code_challenge.replace('digest-', ''),
    });
  });

  it.each(['cancel', 'dismiss'])('resolves to false for the browser result %s', async (type) => {
    openAuthSessionAsync.mockResolvedValue({ type });
    await expect(auth.signIn()).resolves.toBe(false);
  });

  it('resolves to false when the user declines', async () => {
    setRedirectQuery('error=access_denied');
    await expect(auth.signIn()).resolves.toBe(false);
  });

  it('rejects a grant without the scope', async () => {
    setTokenResponse({ ...TOKEN_RESPONSE, scope: 'openid' });
    await expect(auth.signIn()).rejects.toMatchObject({ code: 'scopeDenied' });
  });
});

describe('getAccessToken', () => {
  beforeEach(async () => {
    await auth.signIn();
    setTokenResponse({ access_token: 'second', expires_in: 3600 });
  });

  it('returns the stored token until it expires', async () => {
    await expect(auth.getAccessToken({})).resolves.toBe('first');
  });

  it('refreshes an expired token', async () => {
    clock.advance(3_600_000);
    await expect(auth.getAccessToken({})).resolves.toBe('second');
  });

  it('keeps the refresh token after a refresh', async () => {
    await auth.getAccessToken({ forceRefresh: true });
    await auth.getAccessToken({ forceRefresh: true });
    expect(getTokenParams().refresh_token).toBe('refresh');
  });

  it('asks to reconnect after invalid_grant', async () => {
    setTokenResponse({ error: 'invalid_grant' });
    await expect(auth.getAccessToken({ forceRefresh: true })).rejects.toMatchObject({
      code: 'reconnect',
    });
  });

  it('reports a network error as offline', async () => {
    fetch.mockRejectedValue(new TypeError('Network request failed'));
    await expect(auth.getAccessToken({ forceRefresh: true })).rejects.toMatchObject({
      code: 'offline',
    });
  });
});

describe('signOut', () => {
  it('deletes the stored tokens', async () => {
    await auth.signIn();
    await auth.signOut();
    expect(secureStore.values.size).toBe(0);
  });
});

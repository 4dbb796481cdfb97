import { Buffer } from 'node:buffer';
import { inspect } from 'node:util';
import { createBackupProperties } from '../../../../src/domain/backup/driveFiles';
import { createDriveClient } from '../../../../src/services/drive/driveClient';
import { createErrorResponder, startDriveServer } from '../../../utils/driveServer';

const auth = {
  getAccessToken: async ({ forceRefresh }) => (forceRefresh ? 'refreshed-token' : 'valid-token'),
};

let server;
let client;

function createClient(options) {
  return createDriveClient({ auth, baseUrl: server.baseUrl, retryDelaysMs: [1, 1], ...options });
}

/** Returns every byte value in turn, as a view into the middle of a larger buffer. */
function createBytes(length) {
  return new Uint8Array(length + 20).map((_, index) => index % 256).subarray(10, length + 10);
}

function uploadBytes(bytes, overrides) {
  return client.upload({ name: 'photo.jpg', mimeType: 'image/jpeg', bytes, ...overrides });
}

beforeEach(async () => {
  server = await startDriveServer();
  client = createClient();
});

afterEach(() => server.close());

describe('transfers', () => {
  it.each([1000, 4_990_000, 6_000_000])('round-trips %i bytes exactly', async (length) => {
    const bytes = createBytes(length);
    const { id } = await uploadBytes(bytes);
    expect(Buffer.compare(await client.download(id), bytes)).toBe(0);
  });

  it('uses a resumable upload above 5 MB', async () => {
    await uploadBytes(createBytes(5_000_001));
    expect(server.requests).toEqual(['POST', 'PUT']);
  });

  it('follows nextPageToken past an empty page', async () => {
    for (const name of 'abcde') await uploadBytes(createBytes(1), { name });
    expect((await client.list()).map((file) => file.name).join('')).toBe('abcde');
  });

  it('lists the size as a number', async () => {
    await uploadBytes(createBytes(12));
    expect(await client.list()).toMatchObject([{ size: 12 }]);
  });

  it('stores the backup properties of a long non-ASCII device label', async () => {
    const manifest = { schemaVersion: 1, createdAt: '', deviceLabel: '📱'.repeat(80), counts: {} };
    const appProperties = createBackupProperties(manifest);
    await uploadBytes(createBytes(1), { appProperties });
    expect(await client.list()).toMatchObject([{ appProperties }]);
  });

  it('removes a file', async () => {
    await client.remove((await uploadBytes(createBytes(1))).id);
    expect(server.files.size).toBe(0);
  });

  it('treats 404 on remove as success', async () => {
    await expect(client.remove('unknown')).resolves.toBeUndefined();
  });
});

describe('errors', () => {
  it('refreshes the token after a 401', async () => {
    server.accessToken = 'refreshed-token';
    await expect(client.list()).resolves.toEqual([]);
  });

  it('succeeds on a retry after a 503', async () => {
    server.interceptors = [createErrorResponder(503)];
    await expect(client.list()).resolves.toEqual([]);
  });

  it.each([
    [401, 'authError', 'reconnect', 2],
    [403, 'rateLimitExceeded', 'driveBusy', 3],
    [403, 'userRateLimitExceeded', 'driveBusy', 3],
    [429, 'rateLimitExceeded', 'driveBusy', 3],
    [500, 'backendError', 'driveBusy', 3],
    [403, 'storageQuotaExceeded', 'driveFull', 1],
    [403, 'dailyLimitExceeded', 'driveDailyLimit', 1],
    [403, 'insufficientPermissions', 'reconnect', 1],
    [404, 'notFound', 'driveNotFound', 1],
  ])('maps %i %s to %s after %i requests', async (status, reason, code, requestCount) => {
    server.interceptors = Array(10).fill(createErrorResponder(status, reason));
    await expect(client.download('id')).rejects.toMatchObject({ code });
    expect(server.requests).toHaveLength(requestCount);
  });

  it('does not read a page that is not JSON as an empty list', async () => {
    server.interceptors = [(response) => response.end('<html>')];
    await expect(client.list()).rejects.toMatchObject({ code: 'driveUnexpected' });
  });

  it('reports a dropped connection as offline', async () => {
    server.interceptors = [(response) => response.destroy()];
    await expect(client.list()).rejects.toMatchObject({ code: 'offline' });
  });

  it('keeps the access token out of errors', async () => {
    server.interceptors = [(response) => response.destroy()];
    const error = await client.list().catch((rejection) => rejection);
    expect(inspect(error, { depth: null })).not.toContain('valid-token');
  });

  it('times out when the server does not respond', async () => {
    server.interceptors = [() => {}];
    await expect(createClient({ timeoutMs: 50 }).list()).rejects.toMatchObject({ code: 'timeout' });
  });

  it('stops when the signal is aborted', async () => {
    const controller = new AbortController();
    server.interceptors = [() => controller.abort()];
    await expect(client.list({ signal: controller.signal })).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});

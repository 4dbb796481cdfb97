import { AppError } from '../../src/domain/errors';
import { runWithIdleTimeout, waitForDelay } from '../../src/services/drive/timeout';

export function createFakeDriveAuth() {
  const auth = {
    isConfigured: true,
    isSignedIn: false,
    willSignIn: true,
    async signIn() {
      auth.isSignedIn = auth.willSignIn;
      return auth.isSignedIn;
    },
    async signOut() {
      auth.isSignedIn = false;
    },
  };
  return auth;
}

/**
 * An in-memory DriveClient. `getFault({ method, name })` injects a failure: it returns an AppError
 * code ('offline', or 'reconnect' for a 401), 'stall' for no response, or nothing.
 */
export function createFakeDriveClient({ delayMs = 0 } = {}) {
  let uploadCount = 0;

  function runRequest(call, options, respond) {
    return runWithIdleTimeout(
      async ({ signal }) => {
        client.calls.push(call);
        const fault = client.getFault(call);
        if (client.delayMs > 0) await waitForDelay(client.delayMs, signal);
        if (fault === 'stall') await new Promise(() => {});
        if (fault) throw new AppError(fault, `injected ${fault} fault in ${call.method}`);
        return respond();
      },
      { signal: options?.signal },
    );
  }

  function getMetadata({ bytes, ...metadata }) {
    return metadata;
  }

  const client = {
    delayMs,
    files: new Map(),
    calls: [],
    getFault: () => null,

    list: (options) =>
      runRequest({ method: 'list' }, options, () => [...client.files.values()].map(getMetadata)),

    // Names are not unique, as on Drive.
    upload: ({ name, appProperties = {}, bytes }, options) =>
      runRequest({ method: 'upload', name }, options, () => {
        uploadCount += 1;
        const id = `drive-file-${uploadCount}`;
        const createdTime = new Date(Date.now() + uploadCount).toISOString();
        client.files.set(id, { id, name, size: bytes.length, createdTime, appProperties, bytes });
        return getMetadata(client.files.get(id));
      }),

    download: (fileId, options) =>
      runRequest({ method: 'download', name: client.files.get(fileId)?.name }, options, () => {
        if (!client.files.has(fileId)) throw new AppError('driveNotFound', `no file ${fileId}`);
        return client.files.get(fileId).bytes;
      }),

    remove: (fileId, options) =>
      runRequest({ method: 'remove', name: client.files.get(fileId)?.name }, options, () => {
        client.files.delete(fileId);
      }),
  };
  return client;
}

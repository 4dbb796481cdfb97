import axios from 'axios';
import { AppError } from '../../domain/errors';
import { runWithIdleTimeout, waitForDelay } from './timeout';

const RETRY_DELAYS_MS = [1000, 2000, 4000];

const FORBIDDEN_ERROR_CODES = {
  rateLimitExceeded: 'driveBusy',
  userRateLimitExceeded: 'driveBusy',
  dailyLimitExceeded: 'driveDailyLimit',
  storageQuotaExceeded: 'driveFull',
};

/** Returns undefined for a body that is not JSON, such as a proxy's error page. */
export function parseResponseJson(response) {
  try {
    return JSON.parse(new TextDecoder().decode(response.data));
  } catch {
    return undefined;
  }
}

function getErrorCode(status, reason) {
  if (status === 401) return 'reconnect';
  if (status === 403) return FORBIDDEN_ERROR_CODES[reason] ?? 'reconnect';
  if (status === 404) return 'driveNotFound';
  return status === 429 || status >= 500 ? 'driveBusy' : 'driveUnexpected';
}

function createResponseError(response) {
  const reason = parseResponseJson(response)?.error?.errors?.[0]?.reason;
  const message = `Drive responded with status ${response.status}, reason ${reason}`;
  return new AppError(getErrorCode(response.status, reason), message);
}

/** Returns `sendRequest(config, { signal, onProgress })`, with token refresh and retries. */
export function createRequestSender({ auth, baseUrl, timeoutMs, retryDelaysMs = RETRY_DELAYS_MS }) {
  function sendOnce(config, { signal, onProgress, forceRefresh = false }) {
    async function performRequest({ signal: requestSignal, resetTimeout }) {
      const accessToken = await auth.getAccessToken({ forceRefresh });
      function handleProgress({ loaded }) {
        resetTimeout();
        onProgress?.(loaded);
      }
      try {
        return await axios.request({
          ...config,
          baseURL: baseUrl,
          headers: {
            ...config.headers,
            Authorization: `Bearer ${accessToken}`,
            // Keeps downloaded photos and records out of the platform's HTTP disk cache.
            'Cache-Control': 'no-store',
          },
          responseType: 'arraybuffer',
          validateStatus: null,
          signal: requestSignal,
          onUploadProgress: handleProgress,
          onDownloadProgress: config.data ? resetTimeout : handleProgress,
        });
      } catch (error) {
        // An axios error contains the bearer token, so only its code is kept.
        throw new AppError('offline', `Drive request failed with code ${error.code}`);
      }
    }
    return runWithIdleTimeout(performRequest, { signal, timeoutMs });
  }

  async function sendAuthorized(config, options) {
    const response = await sendOnce(config, options);
    return response.status === 401
      ? sendOnce(config, { ...options, forceRefresh: true })
      : response;
  }

  return async function sendRequest(config, options = {}) {
    for (let retryCount = 0; ; retryCount += 1) {
      const response = await sendAuthorized(config, options);
      if (response.status >= 200 && response.status < 300) return response;
      const error = createResponseError(response);
      if (error.code !== 'driveBusy' || retryCount === retryDelaysMs.length) throw error;
      await waitForDelay(retryDelaysMs[retryCount], options.signal);
    }
  };
}

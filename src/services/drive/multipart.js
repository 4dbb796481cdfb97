import { v4 as createUuid } from 'uuid';

/**
 * Builds a multipart/related body. React Native's FormData forces multipart/form-data, and its
 * Blob cannot be built from bytes.
 */
export function createMultipartBody(metadata, bytes) {
  const boundary = createUuid();
  const encoder = new TextEncoder();
  const prefix = encoder.encode(
    `--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n` +
      `${JSON.stringify(metadata)}\r\n` +
      `--${boundary}\r\nContent-Type: ${metadata.mimeType}\r\n\r\n`,
  );
  const suffix = encoder.encode(`\r\n--${boundary}--`);

  const body = new Uint8Array(prefix.length + bytes.length + suffix.length);
  body.set(prefix);
  body.set(bytes, prefix.length);
  body.set(suffix, prefix.length + bytes.length);
  return { buffer: body.buffer, contentType: `multipart/related; boundary=${boundary}` };
}

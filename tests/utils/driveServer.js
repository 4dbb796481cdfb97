import { Buffer } from 'node:buffer';
import { createServer } from 'node:http';
import { buffer as readBody } from 'node:stream/consumers';

const MAX_MULTIPART_BYTES = 5_000_000;
const PAGE_SIZE = 2;

function assertRequest(condition, message) {
  if (!condition) throw new Error(message);
}

function parseMultipart(contentType, body) {
  const boundary = contentType.match(/^multipart\/related; boundary=(\S+)$/)?.[1];
  assertRequest(boundary, `Content-Type ${contentType} is not multipart/related`);
  assertRequest(body.length <= MAX_MULTIPART_BYTES, 'multipart body exceeds 5 MB');
  const pattern = new RegExp(
    `^--${boundary}\r\nContent-Type: application/json; charset=UTF-8\r\n\r\n([^]*?)` +
      `\r\n--${boundary}\r\nContent-Type: \\w+/\\w+\r\n\r\n([^]*)\r\n--${boundary}--$`,
  );
  const parts = body.toString('latin1').match(pattern);
  assertRequest(parts, 'body is not a metadata part and a media part with CRLF separators');
  const [metadataBytes, bytes] = parts.slice(1).map((part) => Buffer.from(part, 'latin1'));
  return { metadata: JSON.parse(metadataBytes), bytes };
}

/** Like Drive, returns only the requested fields. */
function selectFields(file, fields) {
  return Object.fromEntries(
    Object.entries(file).filter(([key]) => fields?.split(/\W/).includes(key)),
  );
}

/**
 * A loopback server for the Drive v3 calls that the app makes. It answers 400 to any departure
 * from the documented request format. Functions in `interceptors` answer the next requests.
 */
export async function startDriveServer() {
  const drive = { files: new Map(), requests: [], interceptors: [], accessToken: 'valid-token' };
  const sessions = [];

  function createFile({ metadata, bytes }, fields) {
    const { name, parents, appProperties } = metadata;
    assertRequest(String(parents) === 'appDataFolder', 'parents is not [appDataFolder]');
    for (const [key, value] of Object.entries(appProperties ?? {})) {
      assertRequest(
        typeof value === 'string' && Buffer.byteLength(key + value) <= 124,
        `invalid property ${key}`,
      );
    }
    const id = `file-${drive.requests.length}`;
    const createdTime = new Date().toISOString();
    drive.files.set(id, {
      id,
      name,
      appProperties,
      createdTime,
      size: String(bytes.length),
      bytes,
    });
    return { json: selectFields(drive.files.get(id), fields) };
  }

  function listFiles({ spaces, fields, pageToken }) {
    assertRequest(spaces === 'appDataFolder', 'spaces is not appDataFolder');
    // The first page is empty, which Drive allows.
    const offset = pageToken ? Number(pageToken) : -PAGE_SIZE;
    const page = [...drive.files.values()].slice(Math.max(offset, 0), offset + PAGE_SIZE);
    const hasMore = offset + PAGE_SIZE < drive.files.size;
    const files = page.map((file) => selectFields(file, fields));
    return {
      json: selectFields(
        { files, nextPageToken: hasMore ? String(offset + PAGE_SIZE) : undefined },
        fields,
      ),
    };
  }

  function startUpload(query, headers, body) {
    if (query.uploadType === 'multipart') {
      return createFile(parseMultipart(headers['content-type'], body), query.fields);
    }
    assertRequest(query.uploadType === 'resumable', `unknown uploadType ${query.uploadType}`);
    assertRequest(headers['content-type'].startsWith('application/json'), 'metadata is not JSON');
    const byteCount = Number(headers['x-upload-content-length']);
    sessions.push({ metadata: JSON.parse(body), fields: query.fields, byteCount });
    return {
      headers: {
        Location: `${drive.baseUrl}/upload/drive/v3/files?upload_id=${sessions.length - 1}`,
      },
    };
  }

  function finishUpload(query, bytes) {
    const { metadata, fields, byteCount } = sessions[query.upload_id];
    assertRequest(bytes.length === byteCount, `received ${bytes.length} of ${byteCount} bytes`);
    return createFile({ metadata, bytes }, fields);
  }

  function routeRequest({ method, url, headers }, body) {
    const { pathname, searchParams } = new URL(url, drive.baseUrl);
    const query = Object.fromEntries(searchParams);
    const route = `${method} ${pathname}`;
    if (headers.authorization !== `Bearer ${drive.accessToken}`) return { status: 401 };
    if (route === 'GET /drive/v3/files') return listFiles(query);
    if (route === 'POST /upload/drive/v3/files') return startUpload(query, headers, body);
    if (route === 'PUT /upload/drive/v3/files') return finishUpload(query, body);

    const file = drive.files.get(pathname.replace('/drive/v3/files/', ''));
    if (!file) return { status: 404 };
    if (method === 'DELETE') {
      drive.files.delete(file.id);
      return { status: 204 };
    }
    assertRequest(method === 'GET' && query.alt === 'media', 'download lacks alt=media');
    return { bytes: file.bytes };
  }

  const server = createServer(async (request, response) => {
    const body = await readBody(request);
    drive.requests.push(request.method);
    if (drive.interceptors.length > 0) return drive.interceptors.shift()(response);
    try {
      const { status = 200, headers, json, bytes } = routeRequest(request, body);
      response.writeHead(status, headers).end(bytes ?? JSON.stringify(json));
    } catch (error) {
      createErrorResponder(400, error.message)(response);
    }
  });
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  drive.baseUrl = `http://127.0.0.1:${server.address().port}`;
  drive.close = () => server.close().closeAllConnections();
  return drive;
}

export function createErrorResponder(status, reason) {
  return (response) =>
    response.writeHead(status).end(JSON.stringify({ error: { errors: [{ reason }] } }));
}

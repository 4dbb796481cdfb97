import * as v from 'valibot';
import { AppError } from '../../domain/errors';
import { createRequestSender, parseResponseJson } from './driveRequest';
import { createMultipartBody } from './multipart';

const FILES_PATH = '/drive/v3/files';
const UPLOAD_PATH = '/upload/drive/v3/files';
const FILE_FIELDS = 'id,name,size,createdTime,appProperties';

// Leaves room for the metadata part within Drive's 5 MB multipart limit.
const MAX_MULTIPART_BYTES = 4_990_000;

const fileSchema = v.object({
  id: v.string(),
  name: v.string(),
  size: v.pipe(v.optional(v.string(), '0'), v.transform(Number)),
  createdTime: v.string(),
  appProperties: v.optional(v.record(v.string(), v.string()), {}),
});

const pageSchema = v.object({
  files: v.optional(v.array(fileSchema), []),
  nextPageToken: v.optional(v.string()),
});

function readResponse(schema, response) {
  const { success, output, issues } = v.safeParse(schema, parseResponseJson(response));
  if (success) return output;
  throw new AppError('driveUnexpected', `invalid Drive response body: ${issues[0].message}`);
}

/** Drive v3 files in the app data folder. Each method also takes `{ signal, onProgress }`. */
export function createDriveClient({ baseUrl = 'https://www.googleapis.com', ...senderOptions }) {
  const sendRequest = createRequestSender({ baseUrl, ...senderOptions });

  function uploadMultipart(metadata, bytes, options) {
    const { buffer, contentType } = createMultipartBody(metadata, bytes);
    const config = {
      method: 'POST',
      url: UPLOAD_PATH,
      params: { uploadType: 'multipart', fields: FILE_FIELDS },
      headers: { 'Content-Type': contentType },
      data: buffer,
    };
    return sendRequest(config, options);
  }

  async function uploadResumable(metadata, bytes, options) {
    const sessionConfig = {
      method: 'POST',
      url: UPLOAD_PATH,
      params: { uploadType: 'resumable', fields: FILE_FIELDS },
      headers: {
        'Content-Type': 'application/json; charset=UTF-8',
        'X-Upload-Content-Type': metadata.mimeType,
        'X-Upload-Content-Length': String(bytes.length),
      },
      data: metadata,
    };
    const session = await sendRequest(sessionConfig, { signal: options?.signal });
    const contentConfig = {
      method: 'PUT',
      url: session.headers.location,
      headers: { 'Content-Type': metadata.mimeType },
      // axios sends a typed array's whole backing buffer, so copy to one of the exact size.
      data: new Uint8Array(bytes).buffer,
    };
    return sendRequest(contentConfig, options);
  }

  return {
    async list(options) {
      const files = [];
      let pageToken;
      do {
        const params = {
          spaces: 'appDataFolder',
          fields: `nextPageToken,files(${FILE_FIELDS})`,
          pageSize: 1000,
          pageToken,
        };
        const page = readResponse(
          pageSchema,
          await sendRequest({ url: FILES_PATH, params }, options),
        );
        files.push(...page.files);
        pageToken = page.nextPageToken;
      } while (pageToken);
      return files;
    },

    async upload({ name, mimeType, appProperties, bytes }, options) {
      const metadata = { name, mimeType, appProperties, parents: ['appDataFolder'] };
      const uploadFile = bytes.length > MAX_MULTIPART_BYTES ? uploadResumable : uploadMultipart;
      return readResponse(fileSchema, await uploadFile(metadata, bytes, options));
    },

    async download(fileId, options) {
      const config = { url: `${FILES_PATH}/${fileId}`, params: { alt: 'media' } };
      return new Uint8Array((await sendRequest(config, options)).data);
    },

    async remove(fileId, options) {
      try {
        await sendRequest({ method: 'DELETE', url: `${FILES_PATH}/${fileId}` }, options);
      } catch (error) {
        if (error.code !== 'driveNotFound') throw error;
      }
    },
  };
}

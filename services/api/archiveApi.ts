import type { AxiosInstance } from 'axios';
import { fromByteArray } from 'base64-js';

import type { SharedFile } from '../fileSharing';
import type { Schemas } from './apiTypes';

/** Years of rows take longer to pack and download than an ordinary request may take. */
const ARCHIVE_TIMEOUT_MS = 120_000;

/** Returns a ZIP file of everything that the server holds for the account. */
export async function downloadArchive(client: AxiosInstance): Promise<SharedFile> {
  const { data: archive } = await client.post<Schemas['ExportResponse']>('/exports', undefined, {
    timeout: ARCHIVE_TIMEOUT_MS,
  });
  const { data: bytes } = await client.get<ArrayBuffer>(`/exports/${archive.id}`, {
    responseType: 'arraybuffer',
    timeout: ARCHIVE_TIMEOUT_MS,
  });
  return {
    fileName: archive.fileName,
    mimeType: 'application/zip',
    content: fromByteArray(new Uint8Array(bytes)),
    encoding: 'base64',
  };
}

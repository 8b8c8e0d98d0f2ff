import { toByteArray } from 'base64-js';

import type { FileSharing } from '../../../services/fileSharing';

/** Downloads the file in place of a share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    const data = encoding === 'base64' ? new Uint8Array(toByteArray(content)) : content;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
  // A download leaves no copy in the app's storage.
  deleteSharedFile: () => Promise.resolve(),
};

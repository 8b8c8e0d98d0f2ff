import type { FileSharing } from '../../../services/fileSharing';

function decodeBase64(text: string): Uint8Array<ArrayBuffer> {
  return Uint8Array.from(atob(text), character => character.charCodeAt(0));
}

/** Downloads the file in place of a share sheet. */
export const browserFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    const data = encoding === 'base64' ? decodeBase64(content) : content;
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([data], { type: mimeType }));
    link.download = fileName;
    link.click();
  },
  // A download leaves no copy in the app's storage.
  deleteSharedFile: () => Promise.resolve(),
};

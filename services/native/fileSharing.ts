import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { FileSharing } from '../fileSharing';

function getSharedDirectory(): string {
  return `${BlobUtil.fs.dirs.CacheDir}/shared`;
}

async function deleteSharedFile(): Promise<void> {
  if (await BlobUtil.fs.exists(getSharedDirectory())) {
    await BlobUtil.fs.unlink(getSharedDirectory());
  }
}

export const nativeFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    // Android's receiving app reads the file after the sheet has closed, so it stays in the cache
    // until the next share.
    await deleteSharedFile();
    await BlobUtil.fs.mkdir(getSharedDirectory());

    const filePath = `${getSharedDirectory()}/${fileName}`;
    await BlobUtil.fs.writeFile(filePath, content, encoding);
    await Share.open({ url: `file://${filePath}`, type: mimeType, failOnCancel: false });
  },
  deleteSharedFile,
};

import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { FileSharing } from '../fileSharing';

export const nativeFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content, encoding }) {
    const { fs } = BlobUtil;
    // Android's receiving app reads the file after the sheet has closed, so it stays in the cache
    // until the next share.
    const directory = `${fs.dirs.CacheDir}/shared`;
    if (await fs.exists(directory)) {
      await fs.unlink(directory);
    }
    await fs.mkdir(directory);

    const filePath = `${directory}/${fileName}`;
    await fs.writeFile(filePath, content, encoding);
    await Share.open({ url: `file://${filePath}`, type: mimeType, failOnCancel: false });
  },
};

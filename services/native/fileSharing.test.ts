import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { nativeFileSharing } from './fileSharing';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-blob-util', () => ({}));

const csvFile = { fileName: 'ledger.csv', mimeType: 'text/csv', content: 'दाल', encoding: 'utf8' };

function getSharedPath() {
  return fileURLToPath(Share.open.mock.lastCall[0].url);
}

beforeEach(() => {
  // As in the library, `mkdir` rejects if the directory exists.
  BlobUtil.fs = {
    dirs: { CacheDir: fs.mkdtempSync(path.join(os.tmpdir(), 'degchi-cache-')) },
    exists: async filePath => fs.existsSync(filePath),
    unlink: filePath => fs.promises.rm(filePath, { recursive: true }),
    mkdir: fs.promises.mkdir,
    writeFile: fs.promises.writeFile,
  };
});

afterEach(() => fs.rmSync(BlobUtil.fs.dirs.CacheDir, { recursive: true }));

test.each([
  ['utf8', 'दाल'],
  ['base64', '4KSm4KS+4KSy'],
])('shares a file with the %s content', async (encoding, content) => {
  await nativeFileSharing.shareFile({ ...csvFile, encoding, content });
  expect(fs.readFileSync(getSharedPath(), 'utf8')).toBe('दाल');
});

test('removes the file of the previous share', async () => {
  await nativeFileSharing.shareFile(csvFile);
  const previousPath = getSharedPath();
  await nativeFileSharing.shareFile({ ...csvFile, fileName: 'ledger.json' });
  expect(fs.existsSync(previousPath)).toBe(false);
});

test('deletes the shared file on request', async () => {
  await nativeFileSharing.shareFile(csvFile);
  await nativeFileSharing.deleteSharedFile();
  expect(fs.existsSync(getSharedPath())).toBe(false);
});

test('does not treat a dismissed share sheet as a failure', async () => {
  await nativeFileSharing.shareFile(csvFile);
  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ failOnCancel: false }));
});

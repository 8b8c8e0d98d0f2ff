import { SessionPhone } from '../../test/session/SessionPhone';
import { downloadArchive } from './archiveApi';

const END_OF_ZIP_DIRECTORY = Buffer.from('PK\x05\x06');

test('a free account downloads a complete ZIP file', async () => {
  const phone = await SessionPhone.createSignedIn();

  const file = await downloadArchive(phone.session.httpClient);

  const bytes = Buffer.from(file.content, file.encoding);
  expect(file.fileName).toMatch(/\.zip$/);
  expect(bytes.subarray(-22, -18)).toEqual(END_OF_ZIP_DIRECTORY);
});

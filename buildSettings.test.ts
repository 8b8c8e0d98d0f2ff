import { assertReleaseSettings } from './buildSettings';

test.each([undefined, '', 'api.example.com', 'http://api.example.com', 'https://'])(
  'a release build refuses API_URL=%p',
  apiUrl => {
    expect(() => assertReleaseSettings({ API_URL: apiUrl })).toThrow('needs API_URL');
  },
);

test('a release build accepts an HTTPS address', () => {
  expect(() => assertReleaseSettings({ API_URL: 'https://api.example.com' })).not.toThrow();
});

// Runs the real SDK, and reads what it hands to its native transport.
import * as Sentry from '@sentry/react-native';
import { DrizzleQueryError } from 'drizzle-orm/errors';
import { NativeModules } from 'react-native';

import { version } from '../../package.json';
import { startCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => {
  require('react-native').NativeModules.RNSentry = {};
  return jest.requireActual('@sentry/react-native');
});

const DSN = 'https://key@sentry.invalid/1';
const privateTexts = ['asha@example.com', 'Toor dal', 'Rajma', 'Meera', 'less salt'];
const privateText = privateTexts.join(', ');

const nativeModule = Object.assign(NativeModules.RNSentry, {
  addBreadcrumb: jest.fn(),
  addListener() {},
  captureEnvelope: jest.fn(async () => true),
  closeNativeSdk: async () => {},
  disableNativeFramesTracking() {},
  fetchModules: async () => null,
  fetchNativeDeviceContexts: async () => ({ breadcrumbs: [{ message: privateText }] }),
  fetchNativeRelease: async () => ({ id: 'app.degchi', version: '1.0.0', build: '1' }),
  fetchNativeSdkInfo: async () => null,
  initNativeSdk: jest.fn(async () => true),
  removeListeners() {},
  setContext() {},
  setExtra() {},
  setTag() {},
});

async function readSentEnvelope() {
  await Sentry.flush();
  return Buffer.from(nativeModule.captureEnvelope.mock.lastCall[0], 'base64').toString();
}

let crashReporter;

beforeAll(() => {
  // In development, the SDK asks Metro for source lines.
  globalThis.__DEV__ = false;
  crashReporter = startCrashReporter(DSN);
});

beforeEach(() => nativeModule.captureEnvelope.mockClear());

afterAll(() => Sentry.close());

test.each([
  ['a message', new Error(privateText)],
  ['SQL parameters', new DrizzleQueryError('insert into batches', privateTexts)],
  ['a cause', new TypeError('Save failed', { cause: new Error(privateText) })],
  [
    'message lines that look like stack frames',
    new Error('\n at Rajma (less salt:1:2)\nMeera asha@example.com/a.js:1:2'),
  ],
  ['a thrown object', { dishName: privateText }],
  ['a thrown string', privateText],
])('sends no private text from %s', async (_description, error) => {
  crashReporter.reportError(error);
  const envelope = await readSentEnvelope();
  expect(privateTexts.filter(text => envelope.includes(text))).toEqual([]);
});

test('keeps the error type, the stack and the release name', async () => {
  function saveBatch() {
    crashReporter.reportError(new RangeError(privateText));
  }
  saveBatch();
  const event = JSON.parse((await readSentEnvelope()).split('\n')[2]);
  const [{ type, stacktrace }] = event.exception.values;
  expect([event.release, type, stacktrace.frames.at(-1).function]).toEqual([
    `degchi@${version}`,
    'RangeError',
    'saveBatch',
  ]);
});

test('gives the native SDK no breadcrumbs', () => {
  Sentry.addBreadcrumb({ message: privateText });
  expect(nativeModule.addBreadcrumb).not.toHaveBeenCalled();
});

test('stops the native SDK from recording its own breadcrumbs', () => {
  expect(nativeModule.initNativeSdk.mock.lastCall[0].maxBreadcrumbs).toBe(0);
});

test('does not start without a DSN', () => {
  const startCount = nativeModule.initNativeSdk.mock.calls.length;
  startCrashReporter(undefined);
  expect(nativeModule.initNativeSdk).toHaveBeenCalledTimes(startCount);
});

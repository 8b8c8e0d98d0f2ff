import 'react-native-css-interop/dist/runtime/components';

import MockNativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { setUpTests } from 'react-native-reanimated';

import { hideKeyboard, setFontScale } from '../device';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
injectData(require(process.env.COMPILED_STYLES_PATH));
configure({ asyncUtilTimeout: 15_000 });

// The query cache's eviction timers must not keep Jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: timer => clearTimeout(timer),
  clearInterval: timer => clearInterval(timer),
});

// The dropdown opens only after its anchor has been measured.
MockNativeMethods.measureInWindow.mockImplementation(callback => callback(20, 100, 350, 50));

beforeEach(async () => {
  setFontScale(1);
  await hideKeyboard();
  AppState.currentState = 'active';
  // Queries resolve on real timers and real SQLite, so updates arrive outside act(), as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  jest.useRealTimers();
});

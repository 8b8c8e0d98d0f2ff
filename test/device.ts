import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Dimensions } from 'react-native';

/** Sets a phone-sized window. Each test starts at a `fontScale` of 1. */
export function setFontScale(fontScale: number) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
}

export async function showKeyboard(height = 300) {
  await act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height } }));
}

export async function hideKeyboard() {
  await act(() => DeviceEventEmitter.emit('keyboardDidHide', { endCoordinates: { height: 0 } }));
}

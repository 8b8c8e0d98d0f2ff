import { getCountry } from 'react-native-localize';

import { nativeDeviceLocale } from './deviceLocale';

jest.mock('react-native-localize', () => ({ getCountry: jest.fn() }));

test('returns the country of the device', () => {
  getCountry.mockReturnValue('GB');
  expect(nativeDeviceLocale.getRegion()).toBe('GB');
});

test.each(['001', '150', 'UN'])('falls back to India for the area code %s', areaCode => {
  getCountry.mockReturnValue(areaCode);
  expect(nativeDeviceLocale.getRegion()).toBe('IN');
});

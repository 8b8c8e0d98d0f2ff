import { getCountry } from 'react-native-localize';

import type { DeviceLocale } from '../deviceLocale';

const FALLBACK_REGION = 'IN';

export const nativeDeviceLocale: DeviceLocale = {
  getRegion() {
    // A locale can name an area: "001" is World, "150" Europe, and "UN" stands for Latin America.
    const region = getCountry();
    return /^[A-Z]{2}$/.test(region) && region !== 'UN' ? region : FALLBACK_REGION;
  },
};

import { FakeConnectivity } from '../../dev/FakeConnectivity';
import { FakeNotifications } from '../../dev/FakeNotifications';
import { bundledIngredientSource } from '../../services/ingredientSource';
import type { Services } from '../../services/services';
import { unavailableBilling } from '../../services/unavailableBilling';
import { createLedgerServices } from '../ledger/testStore';
import { createFakeKeychain } from './createFakeKeychain';
import { FakeDateTimePicker } from './FakeDateTimePicker';

/** A new phone: real, empty SQLite and an in-memory fake for every other service. */
export async function createFakeServices(overrides: Partial<Services> = {}) {
  return {
    ...(await createLedgerServices()),
    apiUrl: 'https://api.invalid',
    billing: unavailableBilling,
    connectivity: new FakeConnectivity(),
    crashReporter: { reportError: jest.fn(error => console.error(error)) },
    DateTimePicker: FakeDateTimePicker,
    fileSharing: { shareFile: jest.fn(async () => {}), deleteSharedFile: jest.fn(async () => {}) },
    hideSplashScreen: jest.fn(async () => {}),
    ingredientSource: bundledIngredientSource,
    keychain: createFakeKeychain(),
    notifications: new FakeNotifications(),
    ...overrides,
  };
}

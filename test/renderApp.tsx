import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '../App';
import { openLedgerStore } from '../db/store';
import type { SeedLedger } from '../dev/appSnapshot';
import type { Services } from '../services/services';
import { setClock } from './clock';
import { createFakeServices } from './fakes/createFakeServices';
import { TEST_NOW } from './ledger/testStore';

interface RenderAppOptions {
  seedLedger?: SeedLedger;
  services?: Partial<Services>;
  now?: Date | number;
}

async function launchApp(services) {
  services.hideSplashScreen.mockClear();
  await render(<App services={services} />);
  await waitFor(() => expect(services.hideSplashScreen).toHaveBeenCalled());
}

/** Starts the real app on real SQLite. The returned `store` reads what the app has saved. */
export async function renderApp(options: RenderAppOptions = {}) {
  setClock(options.now ?? TEST_NOW);
  const defaultServices = await createFakeServices();
  const services = { ...defaultServices, ...options.services };
  const store = await openLedgerStore(defaultServices);
  await options.seedLedger?.(store);
  await launchApp(services);

  async function restartApp() {
    await screen.unmount();
    await launchApp(services);
  }
  return { user: userEvent.setup(), services, store, restartApp };
}

/** Moves the app to the background or the foreground. */
export async function setAppState(state: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.calls.length)
    .map(([, listener]) => listener);
  AppState.currentState = state;
  await act(() => listeners.forEach(listener => listener(state)));
}

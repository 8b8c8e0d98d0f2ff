import { QueryClientProvider } from '@tanstack/react-query';
import { render, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ServicesContext } from '../contexts/ServicesContext';
import { createQueryClient } from '../hooks/queryClient';
import { LedgerProvider } from '../screens/startup/LedgerProvider';
import { setClock } from './clock';
import { createFakeServices } from './fakes/createFakeServices';
import { TEST_NOW } from './ledger/testStore';

/** Renders one component over an empty ledger, without navigation. */
export async function renderComponent(element: ReactElement) {
  setClock(TEST_NOW);
  const services = await createFakeServices();
  const view = await render(
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <QueryClientProvider client={createQueryClient()}>
          <LedgerProvider>{element}</LedgerProvider>
        </QueryClientProvider>
      </ServicesContext>
    </SafeAreaProvider>,
  );
  await waitFor(() => expect(view.queryByLabelText('Loading')).toBeNull());
  return { user: userEvent.setup() };
}

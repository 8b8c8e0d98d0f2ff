import './workbench.css';

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';

import { loadFonts } from '../loadFonts';
import { Workbench } from './Workbench';

export async function startWorkbench(container: HTMLElement): Promise<void> {
  await loadFonts();
  document.getElementById('splash')?.remove();
  createRoot(container).render(
    <QueryClientProvider client={new QueryClient()}>
      <Workbench />
    </QueryClientProvider>,
  );
}

import '../../../global.css';
import './phone.css';

import { createRoot } from 'react-dom/client';
import { v7 as generateUuid } from 'uuid';

import { App } from '../../../App';
import { bundledIngredientSource } from '../../../services/ingredientSource';
import type { Services } from '../../../services/services';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFileSharing } from './browserFileSharing';
import { openBrowserSqlExecutor } from './browserSqlExecutor';
import { applyFontScale } from './fontScale';
import { loadFonts } from '../loadFonts';
import { PhoneControls } from './phoneControls';
import { browserKeychain, browserKeyValueStore } from './storage';
import { showSystemBars } from './systemBars';

function createBrowserServices(phone: PhoneControls): Services {
  return {
    apiUrl: phone.apiUrl,
    billing: phone.billing,
    connectivity: phone.connectivity,
    crashReporter: { reportError: error => console.error(error) },
    DateTimePicker: BrowserDateTimePicker,
    deviceLocale: { getRegion: () => new Intl.Locale(navigator.language).region ?? 'IN' },
    fileSharing: browserFileSharing,
    generateId: () => generateUuid(),
    hideSplashScreen: async () => document.getElementById('splash')?.remove(),
    ingredientSource: bundledIngredientSource,
    keychain: browserKeychain,
    keyValueStore: browserKeyValueStore,
    notifications: phone.notifications,
    openSqlExecutor: openBrowserSqlExecutor,
  };
}

export async function startPhone(
  container: HTMLElement,
  replacedServices?: Partial<Services>,
): Promise<void> {
  window.phone = new PhoneControls();
  window.parent.postMessage('phoneStarted', location.origin);
  await loadFonts();
  showSystemBars();
  applyFontScale(Number(new URLSearchParams(location.search).get('fontScale') ?? 1));
  const services = { ...createBrowserServices(window.phone), ...replacedServices };
  createRoot(container).render(<App services={services} />);
}

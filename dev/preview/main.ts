import { installApp } from './phone/storage';

const MAX_PHONE_WIDTH = 600;
const container = document.getElementById('root') as HTMLElement;

// A phone-sized window shows only the app. A wider one shows the controls beside a phone-sized
// frame, which loads this same page. End-to-end tests use `?stopped` to replace the app's storage.
if (new URLSearchParams(location.search).has('stopped')) {
  window.installApp = installApp;
} else if (window.innerWidth <= MAX_PHONE_WIDTH) {
  import('./phone/startPhone').then(({ startPhone }) => startPhone(container));
} else {
  import('./workbench/startWorkbench').then(({ startWorkbench }) => startWorkbench(container));
}

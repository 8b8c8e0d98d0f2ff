import 'react-native-get-random-values';
import './global.css';

import { AppRegistry } from 'react-native';

import { App } from './App';
import { name as appName } from './app.json';
import { createNativeServices } from './services/native/createNativeServices';
import { unavailableBilling } from './services/unavailableBilling';

const services = createNativeServices({
  apiUrl: process.env.API_URL,
  billing: unavailableBilling,
  sentryDsn: process.env.SENTRY_DSN,
});

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

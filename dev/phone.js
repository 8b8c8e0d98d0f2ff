// The entry point of debug builds: the release services, with the development server's billing.
import 'react-native-get-random-values';
import '../global.css';

import { AppRegistry, TurboModuleRegistry } from 'react-native';

import { App } from '../App';
import { name as appName } from '../app.json';
import { createNativeServices } from '../services/native/createNativeServices';
import { FakeBilling } from './FakeBilling';

// The API runs beside Metro, so the host that served this bundle is also the API's host.
const { scriptURL } = TurboModuleRegistry.getEnforcing('SourceCode').getConstants();
const apiUrl = `http://${new URL(scriptURL).hostname}:${process.env.API_PORT || 8000}`;

const services = createNativeServices({ apiUrl, billing: new FakeBilling(apiUrl) });

AppRegistry.registerComponent(appName, () => () => <App services={services} />);

import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { runBackgroundSync } from './src/data/backgroundSync';
import { registerBackgroundRefresh } from './src/data/native/backgroundRefresh';
import { createNativeServices } from './src/data/native/nativeServices';
import { App } from './src/ui/app/App';

const services = createNativeServices();

registerBackgroundRefresh(() => runBackgroundSync(services));
AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));

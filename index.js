import 'react-native-get-random-values';

import { createElement } from 'react';
import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { registerBackgroundRefresh } from './src/data/native/backgroundRefresh';
import { createNativeServices } from './src/data/native/nativeServices';
import { refreshWidget } from './src/data/widget/widgetSync';
import { App } from './src/ui/app/App';

const services = createNativeServices();

registerBackgroundRefresh(() => refreshWidget(services));
AppRegistry.registerComponent(appName, () => () => createElement(App, { services }));

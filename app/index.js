// Hermes lacks crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';
import './src/services/native/textDecoderPolyfill';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { createStore } from './src/data/store';
import { createNativeServices } from './src/services/native';

const services = createNativeServices();
// Created outside React: Android runs background tasks without a screen, and can mount `Root` again
// in the same process. Two stores would overwrite each other's queue.
const store = createStore(services);

function Root() {
  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(appName, () => Root);

import './polyfills';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName, defaultServerUrl } from './app.json';
import { App } from './src/App';
import { createNativePlatform } from './src/platform';

const platform = createNativePlatform(defaultServerUrl);

function NativeApp() {
  return createElement(App, { platform });
}

AppRegistry.registerComponent(appName, () => NativeApp);

// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { name as appName, defaultServerUrl } from './app.json';
import { App } from './src/App';
import { createTvPlatform } from './src/platform';

const platform = createTvPlatform(defaultServerUrl);

AppRegistry.registerComponent(appName, () => () => createElement(App, { platform }));

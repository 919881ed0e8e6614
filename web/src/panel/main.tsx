import './global.css';
import { renderPage } from '../browser/renderPage';
import { createBrowserPlatform } from './platform';
import { App } from './shell/App';

renderPage(<App platform={createBrowserPlatform(location.origin)} />);

import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import './global.css';
import { createBrowserPlatform } from './platform';
import { App } from './shell/App';

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <App platform={createBrowserPlatform(location.origin)} />
  </StrictMode>,
);

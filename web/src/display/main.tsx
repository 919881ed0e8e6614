import { createDisplayClient } from '@versicle/core/displayClient';
import { renderOutputPage } from '../output/renderOutputPage';
import './display.css';
import { DisplayPage } from './DisplayPage';

const linkToken = new URLSearchParams(location.hash.slice(1)).get('token') ?? undefined;
// Each link has its own key, so one computer can run a main and a stage display side by side.
const storageKey = `versicle.display.${linkToken ?? 'paired'}`;

const client = createDisplayClient({
  serverUrl: location.origin,
  kind: 'browser',
  linkToken,
  storage: {
    read: async () => localStorage.getItem(storageKey),
    write: async value => localStorage.setItem(storageKey, value),
  },
});

// Entering another link in the address bar changes only the fragment, which loads nothing.
window.addEventListener('hashchange', () => location.reload());

renderOutputPage(<DisplayPage client={client} />);

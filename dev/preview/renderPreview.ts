import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import './preview.css';

/** Mounts an app for the server in the `server` query parameter, or else in VITE_SERVER_URL. */
export function renderPreview(createApp: (serverUrl: string) => ReactElement): void {
  const serverUrl =
    new URLSearchParams(location.search).get('server') ?? import.meta.env.VITE_SERVER_URL;
  const rootElement = document.getElementById('root');
  if (rootElement === null || !serverUrl) {
    throw new Error('The preview requires #root and a server URL in ?server= or VITE_SERVER_URL');
  }
  createRoot(rootElement).render(createApp(serverUrl));
}

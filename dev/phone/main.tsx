import { createRoot } from 'react-dom/client';
import { App } from '../../mobile/src/App';
import '../preview/preview.css';
import { createPreviewPlatform } from '../standIns';

const serverUrl =
  new URLSearchParams(location.search).get('server') ?? import.meta.env.VITE_SERVER_URL;
const rootElement = document.getElementById('root');
if (rootElement === null || !serverUrl) {
  throw new Error('The preview requires #root and a server URL in ?server= or VITE_SERVER_URL');
}

createRoot(rootElement).render(<App platform={createPreviewPlatform(serverUrl)} />);

import { App } from '../../mobile/src/App';
import { renderPreview } from '../preview/renderPreview';
import { createPreviewPlatform } from '../standIns';

renderPreview(serverUrl => <App platform={createPreviewPlatform(serverUrl)} />);

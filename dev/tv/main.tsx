import { App } from '../../tv/src/App';
import type { TvPlatform } from '../../tv/src/platform/types';
import { VideoView } from '../../web/src/panel/platform/VideoView';
import { renderPreview } from '../preview/renderPreview';
import { interceptBack, startKeyboardRemote } from './keyboardRemote';

function createPreviewTvPlatform(defaultServerUrl: string): TvPlatform {
  return {
    defaultServerUrl,
    locale: navigator.language,
    storage: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    VideoView,
    interceptBack,
    exitApp: () => location.assign('about:blank'),
  };
}

startKeyboardRemote();
renderPreview(serverUrl => <App platform={createPreviewTvPlatform(serverUrl)} />);

import { createDisplayClient, type DisplayClient } from '@versicle/core/displayClient';
import { createOutputI18n } from '@versicle/core/outputI18n';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { DisplayScreen } from './DisplayScreen';
import { LaunchScreen } from './LaunchScreen';
import type { TvPlatform, TvStorage } from './platform/types';

const SERVER_URL_KEY = 'serverUrl';

function createTvClient(serverUrl: string, storage: TvStorage): DisplayClient {
  // Each server has its own key, so a token is never sent to another server.
  const sessionKey = `session:${serverUrl}`;
  return createDisplayClient({
    serverUrl,
    kind: 'tv',
    storage: {
      read: () => storage.getItem(sessionKey),
      write: value => storage.setItem(sessionKey, value),
    },
  });
}

export function App({ platform }: { platform: TvPlatform }): ReactElement {
  const { storage, defaultServerUrl, locale } = platform;
  const [i18n] = useState(() => createOutputI18n(locale));
  const [serverUrl, setServerUrl] = useState<string | null>(null);
  const client = useMemo(
    () => (serverUrl === null ? null : createTvClient(serverUrl, storage)),
    [serverUrl, storage],
  );

  useEffect(() => {
    storage.getItem(SERVER_URL_KEY).then(
      storedUrl => setServerUrl(storedUrl ?? defaultServerUrl),
      () => setServerUrl(defaultServerUrl),
    );
  }, [storage, defaultServerUrl]);

  function changeServer(nextServerUrl: string): void {
    setServerUrl(nextServerUrl);
    storage
      .setItem(SERVER_URL_KEY, nextServerUrl)
      .catch(error => console.warn(`failed to persist serverUrl ${nextServerUrl}`, error));
  }

  if (serverUrl === null || client === null) {
    return <LaunchScreen />;
  }
  return (
    <I18nextProvider i18n={i18n}>
      <DisplayScreen
        platform={platform}
        client={client}
        serverUrl={serverUrl}
        onChangeServer={changeServer}
      />
    </I18nextProvider>
  );
}

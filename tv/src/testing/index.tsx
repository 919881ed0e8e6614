// fakeServer must be imported before App, because it mocks a module that App imports.
import { installFakeServer } from './fakeServer';

import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import type { LiveSlide, LiveUpdate } from '@versicle/core/api';
import { Text } from 'react-native';
import { App } from '../App';
import type { TvPlatform } from '../platform/types';

export const DEFAULT_SERVER_URL = 'https://default.example';

export const chorusSlide: LiveSlide = {
  itemId: 'item-1',
  kind: 'song',
  title: 'Blessed Assurance',
  text: 'This is my story',
  label: 'Chorus',
  sectionType: 'chorus',
  slideIndex: 2,
  slideCount: 9,
};

/** Runs `action`, then gives every view that waits for its layout a 1080p size. */
async function actAndLayOut(action: () => unknown) {
  await act(async () => action());
  for (const view of screen.root.findAll(
    node => node.type === ('View' as string) && node.props.onLayout,
  )) {
    await fireEventAsync(view, 'layout', {
      nativeEvent: { layout: { width: 1920, height: 1080 } },
    });
  }
}

/** Launches the app with empty storage against a fake server. */
export async function launchTv(overrides: Partial<TvPlatform> = {}) {
  const server = installFakeServer();
  const storedValues = new Map<string, string>();
  const backListeners = new Set<() => void>();
  let hasExited = false;
  const exitApp = () => {
    hasExited = true;
  };
  const platform: TvPlatform = {
    defaultServerUrl: DEFAULT_SERVER_URL,
    locale: 'en-GB',
    storage: {
      getItem: async key => storedValues.get(key) ?? null,
      setItem: async (key, value) => void storedValues.set(key, value),
    },
    VideoView: ({ uri }) => <Text>{uri}</Text>,
    interceptBack(listener) {
      backListeners.add(listener);
      return () => backListeners.delete(listener);
    },
    exitApp,
    ...overrides,
  };

  async function startApp() {
    await renderAsync(<App platform={platform} />);
    await actAndLayOut(() => {});
  }
  const receiveEvent = (name: string, payload?: unknown) =>
    actAndLayOut(() => server.getSocket().receive(name, payload));

  await startApp();
  return {
    server,
    receiveEvent,
    hasExited: () => hasExited,
    receiveUpdate: (changes: Partial<LiveUpdate> = {}) =>
      receiveEvent('live:update', {
        rev: 1,
        role: 'main',
        roomName: 'Sunday AM',
        serverTime: new Date().toISOString(),
        slide: chorusSlide,
        blanked: false,
        stageMessage: null,
        timerRunning: null,
        ...changes,
      }),
    async pressButtons(...names: string[]) {
      for (const name of names) {
        await fireEventAsync.press(screen.getByRole('button', { name }));
        await actAndLayOut(() => {});
      }
    },
    pressBack: () => actAndLayOut([...backListeners].at(-1) ?? exitApp),
    async restartApp() {
      await screen.unmountAsync();
      await startApp();
    },
  };
}

/** Launches a TV that is paired as the main screen, with the chorus live. */
export async function launchPairedTv(
  update: Partial<LiveUpdate> = {},
  platform: Partial<TvPlatform> = {},
) {
  const tv = await launchTv(platform);
  await tv.receiveUpdate(update);
  return tv;
}

/** Returns a named layer of the output, or null. */
export function queryLayer(name: string) {
  return screen.queryByLabelText(name);
}

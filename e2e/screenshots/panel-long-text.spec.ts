import { getEditorPath, getPlaylistPath, paths } from '../../web/src/panel/paths';
import { openPanel } from '../pages/panel';
import { createScreenshotSaver, demoAccount } from '../support';
import { LONG_NAME } from '../support/fittingSamples';
import { test } from '../support/liveRoom';

test('panel pages with long names', async ({ liveRoom, openPage }) => {
  const { room, items } = liveRoom;
  await liveRoom.sendRequest('PUT', `/rooms/${room.id}`, { ...room, name: LONG_NAME });
  await liveRoom.createDisplayLink('stage', LONG_NAME);
  const playlistId = await liveRoom.createRecord('/playlists', { name: LONG_NAME, items: [] });
  await liveRoom.showSlide(items.length - 1, 0);
  await liveRoom.sendCommand({ stageMessage: `${LONG_NAME}. ${LONG_NAME}` });
  const panel = await openPanel(openPage, demoAccount);
  await panel.setViewportSize({ width: 1280, height: 720 });
  const captureScreen = createScreenshotSaver(panel, 'panel/long-text-');

  for (const [name, path] of Object.entries({
    live: paths.live,
    playlist: getPlaylistPath(playlistId),
    displays: paths.displays,
    rooms: paths.rooms,
    editor: getEditorPath('song', items[items.length - 1].refId),
  })) {
    await panel.goto(path);
    await captureScreen(name, 'Connected');
  }
});

import { showSlide } from '../pages/live';
import { openPanel } from '../pages/panel';
import { getButton } from '../pages/planning';
import {
  createHymn,
  demoAccount,
  hymnTitles,
  saveScreenshot,
  seedRoom,
  test,
  viewports,
} from '../support';

test('panel Live page', async ({ server, openPage }) => {
  await seedRoom(server.url, hymnTitles.slice(0, 6).map(createHymn), demoAccount);
  const panel = await openPanel(openPage, demoAccount);
  await showSlide(panel, 3);
  await getButton(panel, 'Repeat chorus').click();
  await panel.getByRole('button', { name: 'Repeat chorus', pressed: true }).waitFor();
  await saveScreenshot(panel, 'panel/live');

  await panel.setViewportSize({ width: 768, height: 1024 });
  await saveScreenshot(panel, 'panel/live-768');
  await panel.setViewportSize({ width: 1024, height: 700 });
  await saveScreenshot(panel, 'panel/live-1024');
  await panel.setViewportSize(viewports.desktop);

  await panel.keyboard.press('?');
  await saveScreenshot(panel, 'panel/live-shortcuts');
  await panel.keyboard.press('Escape');

  const secondTab = await panel.context().newPage();
  await secondTab.goto('/');
  await getButton(secondTab, 'Use this tab').waitFor();
  await saveScreenshot(secondTab, 'panel/second-tab');

  await server.process.kill();
  await panel.keyboard.press('Space');
  await panel.getByText('You’re offline').waitFor();
  await saveScreenshot(panel, 'panel/live-offline');
});

test('panel empty states', async ({ server, openPage }) => {
  await seedRoom(server.url, [], demoAccount);
  const panel = await openPanel(openPage, demoAccount);
  await saveScreenshot(panel, 'panel/live-empty');

  await panel.goto('/app/unknown');
  await getButton(panel, 'Go to Live').waitFor();
  await saveScreenshot(panel, 'panel/not-found');
});

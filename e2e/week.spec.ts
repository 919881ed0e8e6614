import { formatSongText } from '@versicle/core/songFormats';
import {
  answerDialog,
  fillCredentials,
  openFromMore,
  pressRow,
  submitVolunteerName,
  waitUntilConnected,
} from './pages/account';
import {
  createBrowserLink,
  getCurrentSlide,
  getLayer,
  readQrCode,
  scanPairingCode,
} from './pages/displays';
import { chooseFiles, createFile, openImportScreen, songFiles } from './pages/import';
import {
  openItem,
  openTab,
  pressForward,
  sendStageMessage,
  showSlide,
  startAsGuest,
  waitUntilLive,
} from './pages/live';
import {
  expectItemTitles,
  getButton,
  getLyricsInput,
  pickItems,
  saveEditor,
  showUnplannedLine,
} from './pages/planning';
import { exportCsv, getReportRows, toggleRehearsal } from './pages/report';
import { createHymn, demoAccount, expect, hymnTitles, test, viewports } from './support';

const libraryFiles = hymnTitles.map(title =>
  createFile(`${title}.txt`, formatSongText(createHymn(title))),
);
const plannedTitles = ['Blessed Assurance', 'Amazing Grace', 'Abide with Me'];

async function expectSlideText(outputs, expectedText) {
  for (const output of outputs) {
    await expect(getCurrentSlide(output)).toContainText(expectedText);
  }
}

test('a new church goes from its song files to its licence report', async ({ phone, openPage }) => {
  test.slow();

  await test.step('start as a guest and import a library', async () => {
    await startAsGuest(phone, 'Sunday AM');
    await openImportScreen(phone);
    await chooseFiles(phone, ...libraryFiles, songFiles.text, songFiles.empty);
    await getButton(phone, `Import ${libraryFiles.length + 1} songs`).click();
    await expect(getButton(phone, 'Add Amazing Grace to setlist')).toBeVisible();
  });

  await test.step('create an account', async () => {
    await openFromMore(phone, 'Create account');
    await fillCredentials(phone, demoAccount);
    await getButton(phone, 'Create account').click();
    await expect(phone.getByRole('banner')).toContainText(demoAccount.email);
  });

  await test.step('plan three songs, the first in another key', async () => {
    await openTab(phone, 'Setlist');
    await getButton(phone, 'Add from Library').click();
    await pickItems(phone, plannedTitles);
    await expectItemTitles(phone, plannedTitles);
    await pressRow(phone, 'Blessed Assurance');
    await pressRow(phone, 'Key this week');
    await phone.getByRole('radio', { name: 'E♭', exact: true }).click();
    await answerDialog(phone, 'Close');
  });

  const [projector, stage, stream] = await test.step('connect three displays', async () => {
    const unpairedDisplay = await openPage('/display');
    await unpairedDisplay.getByRole('img', { name: 'Pairing QR code' }).waitFor();
    await scanPairingCode(phone, await unpairedDisplay.screenshot());
    const stageDisplay = await openPage(await createBrowserLink(phone, 'Stage'));
    const streamDisplay = await openPage(await createBrowserLink(phone, 'Stream'));
    await expect(phone.getByText('3 of 3 online')).toBeVisible();
    return [unpairedDisplay, stageDisplay, streamDisplay];
  });

  await test.step('rehearse the last song and correct a line while it is live', async () => {
    await openTab(phone, 'Live');
    await toggleRehearsal(phone);
    await answerDialog(phone, 'Close');
    await openItem(phone, 'Abide with Me');
    await showSlide(phone, 2);
    await getButton(phone, 'Edit Abide with Me').click();
    await getLyricsInput(phone, 'Verse 2').fill('Swift to its close ebbs out life’s little day');
    await saveEditor(phone);
    await expectSlideText([projector, stage, stream], 'Swift to its close');
    await toggleRehearsal(phone);
    await answerDialog(phone, 'Close');
  });

  const followers = await test.step('let two followers scan the projector', async () => {
    await openTab(phone, 'Displays');
    await pressRow(phone, 'Share');
    await getButton(phone, 'Show code on screen').click();
    await expect(() => readQrCode(projector)).toPass();
    const followUrl = await readQrCode(projector);
    const openFollower = () => openPage(followUrl, { viewport: viewports.phone });
    const pages = [await openFollower(), await openFollower()];
    await getButton(phone, 'Go back').click();
    await openTab(phone, 'Live');
    await expect(phone.getByRole('banner')).toContainText('Code on screen · 2 following');
    return pages;
  });
  const outputs = [projector, stage, stream, ...followers];

  await test.step('start the service and send the band a message', async () => {
    await openItem(phone, 'Blessed Assurance');
    await showSlide(phone, 1);
    await sendStageMessage(phone, 'Repeat chorus');
    await expectSlideText(outputs, 'Blessed assurance, Jesus is mine');
    await expect(getLayer(stage, 'Stage message')).toHaveText('Repeat chorus');
  });

  await test.step('carry on without a network', async () => {
    await phone.context().setOffline(true);
    await expect(phone.getByRole('banner')).toContainText(/Reconnecting|offline/);
    await pressForward(phone);
    await pressForward(phone);
    await expect(phone.getByText('Not sent')).toBeVisible();
    await expectSlideText(outputs, 'Blessed assurance, Jesus is mine');
    await phone.context().setOffline(false);
    await waitUntilConnected(phone);
    await expectSlideText(outputs, 'This is my story');
  });

  const volunteer = await test.step('hand over to a volunteer at a computer', async () => {
    await openFromMore(phone, 'Team');
    await getButton(phone, 'Invite a volunteer').click();
    await phone.getByRole('img', { name: 'Invitation QR code' }).waitFor();
    const panel = await openPage(await readQrCode(phone), { viewport: viewports.desktop });
    await submitVolunteerName(panel, 'Sound desk');
    await waitUntilLive(panel, 3);
    await expect(getButton(phone, 'Remove Sound desk')).toBeVisible();
    await getButton(phone, 'Go back').click();
    return panel;
  });

  await test.step('finish the service with a planned and an unplanned song', async () => {
    await pressRow(volunteer, 'Amazing Grace');
    await showSlide(volunteer, 1);
    await expectSlideText(outputs, 'how sweet the sound');
    await openTab(phone, 'Live');
    await showUnplannedLine(phone, 'like a river', 'It Is Well');
    await expectSlideText(outputs, 'like a river');
  });

  await test.step('export a report without the song that was only rehearsed', async () => {
    await openFromMore(phone, 'Licence report');
    await expect(getReportRows(phone)).toHaveText([
      /^Amazing Grace/,
      /^Blessed Assurance/,
      /^It Is Well/,
    ]);
    expect(await exportCsv(phone)).toContain('"22324","Blessed Assurance"');
  });
});

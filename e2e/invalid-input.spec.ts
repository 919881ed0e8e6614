import { openTab, startAsGuest, submitRoomName } from './pages/live';
import { getButton, getLyricsInput, getTextbox } from './pages/planning';
import { expect, test } from './support';

const LYRICS = 'Blessed assurance, Jesus is mine\n\nHeir of salvation, purchase of God';

for (const [description, roomName, expectedMessage] of [
  ['an empty', '', 'Give your room a name.'],
  ['a 61-character', 'a'.repeat(61), 'Use 60 characters or fewer.'],
]) {
  test(`${description} room name gets a message and stays in the field`, async ({ phone }) => {
    await getButton(phone, 'Get Started').click();

    await submitRoomName(phone, roomName);

    await expect(phone.getByRole('alert')).toHaveText(expectedMessage);
    await expect(getTextbox(phone, 'Room name')).toHaveValue(roomName);
  });
}

for (const [description, title, lyrics, expectedMessage] of [
  ['without a title', '', LYRICS, 'Give it a title.'],
  ['with an empty section', 'Blessed Assurance', '', 'Add some lyrics, or delete this section.'],
]) {
  test(`a song ${description} gets a message and keeps what was typed`, async ({ phone }) => {
    await startAsGuest(phone);
    await openTab(phone, 'Library');
    await getButton(phone, 'New song').click();
    await getTextbox(phone, 'Title').fill(title);
    await getLyricsInput(phone, 'Verse 1').fill(lyrics);

    await getButton(phone, 'Save').click();

    await expect(phone.getByRole('alert')).toHaveText(expectedMessage);
    await expect(getTextbox(phone, 'Title')).toHaveValue(title);
    await expect(getLyricsInput(phone, 'Verse 1')).toHaveValue(lyrics);
  });
}

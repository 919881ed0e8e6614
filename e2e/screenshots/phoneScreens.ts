import type { Page } from '@playwright/test';
import { signIn } from '../pages/account';
import { getDaysAgo, logUses } from '../pages/report';
import { createHymn, demoAccount } from '../support';
import { test as base, imageFile } from '../support/mediaRoom';

export interface PhoneScreen {
  /** The start of the name of each control to press, from the app's launch. */
  path: string[];
  /** The label of the text field to focus with the keyboard open. */
  fieldLabel?: string;
}

const songEditorPath = ['Library', 'Blessed Assurance'];

/** The phone's screens and sheets, by the screen that leads to them. */
export const phoneScreenGroups: Record<string, Record<string, PhoneScreen>> = {
  Welcome: {
    welcome: { path: [] },
    server: { path: ['Server address'], fieldLabel: 'Server address' },
    join: { path: ['Join a room'], fieldLabel: 'Your name' },
    'sign-in': { path: ['Sign in'], fieldLabel: 'Password' },
    'forgot-password': { path: ['Sign in', 'Forgot password'], fieldLabel: 'Email' },
    'name-room': { path: ['Get Started'], fieldLabel: 'Room name' },
    // The previous path has started a guest session, so the app launches on Name Room.
    'sign-up': { path: ['Settings', 'Create account'], fieldLabel: 'Password' },
  },
  Live: {
    live: { path: [] },
    'live-timer': { path: ['Service starts in'] },
    pad: { path: ['Pad'] },
    rehearsal: { path: ['Rehearsal mode'] },
    'stage-message': { path: ['Stage message'], fieldLabel: 'Message' },
    'find-song': { path: ['Find a song'], fieldLabel: 'Find a song' },
  },
  Setlist: {
    setlist: { path: ['Setlist'] },
    'item-options': { path: ['Setlist', 'Amazing Grace'] },
    'load-playlist': { path: ['Setlist', 'Load playlist'] },
    'add-items': { path: ['Setlist', 'Add item'], fieldLabel: 'Search' },
    'save-playlist': { path: ['Setlist', 'Setlist options', 'Save as'], fieldLabel: 'Name' },
  },
  Library: {
    library: { path: ['Library'], fieldLabel: 'Search' },
    import: { path: ['Library', 'Import'], fieldLabel: 'Or paste lyrics' },
    'song-editor': { path: songEditorPath, fieldLabel: 'Chorus lyrics' },
    'song-key': { path: [...songEditorPath, 'Key:'] },
    'new-arrangement': {
      path: [...songEditorPath, 'Arrangement:', 'New arrangement'],
      fieldLabel: 'Name',
    },
    playlist: { path: ['Library', 'Playlists', 'Communion'] },
    media: { path: ['Library', 'Media'], fieldLabel: 'Search' },
    'media-editor': { path: ['Library', 'Media', 'Notices'], fieldLabel: 'Auto-advance (seconds)' },
    'text-editor': { path: ['Library', 'Media', 'Text slide'], fieldLabel: 'Notes' },
    'timer-editor': { path: ['Library', 'Timers', 'New timer'], fieldLabel: 'Seconds' },
  },
  Displays: {
    displays: { path: ['Displays'] },
    'rename-display': { path: ['Displays', 'Sanctuary', 'Rename'], fieldLabel: 'Name' },
    pair: { path: ['Displays', 'Scan QR'], fieldLabel: 'Code on the screen' },
    'browser-link': { path: ['Displays', 'Browser link'], fieldLabel: 'Name' },
    share: { path: ['Displays', 'Share'] },
    styles: { path: ['Displays', 'Styles'] },
    color: { path: ['Displays', 'Styles', 'Another text colour'], fieldLabel: 'Colour code' },
    captions: { path: ['Displays', 'Captions'] },
  },
  More: {
    more: { path: ['More'] },
    rooms: { path: ['More', 'Rooms'] },
    'new-room': { path: ['More', 'Rooms', 'New room'], fieldLabel: 'Room name' },
    team: { path: ['More', 'Team'] },
    invitation: { path: ['More', 'Team', 'Invite a volunteer'] },
    report: { path: ['More', 'Licence report'] },
    'report-range': { path: ['More', 'Licence report', 'Custom'] },
    'report-fix': { path: ['More', 'Licence report', 'Fix'], fieldLabel: 'CCLI song number' },
    'unsent-changes': { path: ['More', 'Unsent changes'] },
  },
  Settings: {
    settings: { path: ['More', 'Settings'] },
    'sign-out': { path: ['More', 'Settings', 'Sign out'] },
    'change-password': {
      path: ['More', 'Settings', 'Change password'],
      fieldLabel: 'New password',
    },
    licence: { path: ['More', 'Settings', 'CCLI licence'], fieldLabel: 'Streaming licence number' },
    'delete-account': { path: ['More', 'Settings', 'Delete account'], fieldLabel: 'Password' },
  },
};

/** Seeds the records that the paths of `phoneScreenGroups` name. */
export const test = base.extend<{ screenRecords: void }>({
  screenRecords: [
    async ({ liveRoom, setlist }, use) => {
      const unnumberedSong = { ...createHymn('It Is Well'), ccliNumber: null };
      await liveRoom.sendRequest('PUT', `/songs/${unnumberedSong.id}`, unnumberedSong);
      await logUses(liveRoom, unnumberedSong, [getDaysAgo(7)]);
      await liveRoom.createRecord('/playlists', {
        name: 'Communion',
        items: liveRoom.items.map(item => ({ ...item, id: crypto.randomUUID(), roomId: null })),
      });
      await liveRoom.createDisplayLink('main', 'Sanctuary projector');
      await setlist.addTimer();
      await setlist.addMedia(imageFile, { autoAdvanceSec: 10 });
      await liveRoom.showSlide(0, 2);
      await use();
    },
    { auto: true },
  ],
});

/** Signs in, unless the screens of `groupName` belong to a new install. */
export async function prepareScreenGroup(phone: Page, groupName: string): Promise<void> {
  if (groupName !== 'Welcome') {
    await signIn(phone, demoAccount);
  }
}

/** Relaunches the app, presses the controls of `path`, and waits until no spinner shows. */
export async function openPhoneScreen(phone: Page, { path }: PhoneScreen): Promise<void> {
  await phone.reload();
  await phone.getByRole('heading').first().waitFor();
  for (const namePrefix of path) {
    const name = new RegExp(`^${namePrefix}`);
    await phone
      .getByRole('tab', { name })
      .or(phone.getByRole('button', { name }))
      .or(phone.getByRole('radio', { name }))
      .click();
  }
  await phone.getByRole('progressbar', { name: 'Loading…' }).waitFor({ state: 'hidden' });
}

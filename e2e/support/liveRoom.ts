import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Song } from '@versicle/core/api';
import type { DisplayRole } from '@versicle/core/output';
import { createHymn, demoAccount, test as base } from '.';
import { openLiveRoom, type LiveRoom } from '../../dev/harness/liveRoom';
import { fittingSongs } from './fittingSamples';

export const VERSE_LINE = /Blessed assurance, Jesus is mine/;
export const CHORUS_LINE = /This is my story, this is my song/;
export const CHORUS_SLIDE_INDEX = 2;
export const CHORUS_NOTES = 'Drums in on the second line';
export const FIRST_SAMPLE_ITEM_INDEX = 2;

interface LiveRoomFixtures {
  /** The demo account's room: Blessed Assurance, Amazing Grace and the fitting samples. */
  liveRoom: LiveRoom;
  openDisplay: (role: DisplayRole, options?: BrowserContextOptions) => Promise<Page>;
}

function createHymnWithNotes(): Song {
  const hymn = createHymn('Blessed Assurance');
  const sections = hymn.sections.map(section =>
    section.type === 'chorus' ? { ...section, notes: CHORUS_NOTES } : section,
  );
  return { ...hymn, sections };
}

export const test = base.extend<LiveRoomFixtures>({
  liveRoom: async ({ server }, use) => {
    const songs = [createHymnWithNotes(), createHymn('Amazing Grace'), ...fittingSongs];
    await use(await openLiveRoom(server.url, songs, demoAccount));
  },

  openDisplay: async ({ liveRoom, openPage }, use) => {
    await use(async (role, options) => {
      const display = await openPage((await liveRoom.createDisplayLink(role)).url, options);
      await display.getByRole('group', { name: 'Background' }).waitFor();
      return display;
    });
  },
});

import type { SetlistItem } from '@versicle/core/api';
import { randomUUID } from 'node:crypto';
import { createHymn, demoAccount, hymnTitles, seedRoom } from '../support';

/**
 * Creates the demo account with every hymn, the text slide "Psalm 23", the timer "Service starts"
 * and the playlist "Communion". `setlistTitles` names the records that start in the setlist.
 */
export async function seedLibrary(serverUrl: string, setlistTitles: string[] = []) {
  const { room, createRecord, createDisplayLink } = await seedRoom(serverUrl, [], demoAccount);
  const references = new Map<string, Pick<SetlistItem, 'kind' | 'refId'>>();

  function buildItems(titles: string[], roomId: string | null) {
    const settings = { roomId, arrangementId: null, keyOverride: null, loop: false };
    return titles.map((title, index) => ({
      ...settings,
      ...references.get(title),
      id: randomUUID(),
      position: (index + 1) * 1024,
    }));
  }

  for (const song of hymnTitles.map(createHymn)) {
    if (song.title === 'It Is Well') {
      const sectionIds = song.sections.slice(0, 2).map(section => section.id);
      song.arrangements.push({
        id: randomUUID(),
        name: 'Short version',
        sectionIds,
        isDefault: false,
      });
    }
    references.set(song.title, { kind: 'song', refId: await createRecord('/songs', song) });
  }
  const reading = {
    title: 'Psalm 23',
    text: 'The Lord is my shepherd;\nI shall not want.\n\nHe maketh me to lie down in green pastures.',
    notes: 'Read slowly',
    autoAdvanceSec: null,
  };
  const timer = { label: 'Service starts', mode: 'down', durationSec: 300, targetTime: null };
  references.set(reading.title, {
    kind: 'text',
    refId: await createRecord('/text-slides', reading),
  });
  references.set(timer.label, { kind: 'timer', refId: await createRecord('/timers', timer) });

  await createRecord('/playlists', {
    name: 'Communion',
    items: buildItems(['Be Thou My Vision', 'Come, Thou Fount'], null),
  });
  for (const item of buildItems(setlistTitles, room.id)) {
    await createRecord('/setlist-items', item);
  }

  async function createDisplayUrl(role: 'main' | 'stage') {
    return (await createDisplayLink(role)).url;
  }

  return { createDisplayUrl, createRecord };
}

import type { MediaSlide, SetlistItem, TextSlide, Timer } from '@versicle/core/api';
import { readFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { demoAccount } from '.';
import { openLiveRoom } from '../../dev/harness/liveRoom';
import { uploadMediaSlide } from '../../dev/harness/media';
import { createHymn } from '../../dev/seed/hymns';
import { test as base } from './liveRoom';

export const IMAGE_WIDTH = 800;

function drawGradient(): Buffer {
  const image = new PNG({ width: IMAGE_WIDTH, height: 600 });
  for (let pixelIndex = 0; pixelIndex < image.width * image.height; pixelIndex += 1) {
    const x = (pixelIndex % image.width) / image.width;
    const y = pixelIndex / image.width / image.height;
    image.data.set([40 + 210 * y, 30 + 120 * x * y, 110 - 60 * y, 255], pixelIndex * 4);
  }
  return PNG.sync.write(image, { deflateLevel: 0 });
}

export const imageFile = { name: 'Notices.png', mimeType: 'image/png', buffer: drawGradient() };

/** One minute of a moving gradient with a silent audio track. */
export const videoFile = {
  name: 'Youth camp.webm',
  mimeType: 'video/webm',
  buffer: readFileSync(new URL('gradient.webm', import.meta.url)),
};

export type MediaFile = typeof imageFile;

interface AddedItem {
  refId: string;
  showItem(): Promise<void>;
}

/** Appends records to the setlist through the API. */
interface SetlistBuilder {
  addMedia(file: MediaFile, fields?: Partial<MediaSlide>): Promise<AddedItem>;
  addTimer(fields?: Partial<Timer>): Promise<AddedItem>;
  addText(fields: Partial<TextSlide>, itemFields?: Partial<SetlistItem>): Promise<AddedItem>;
}

export const test = base.extend<{ setlist: SetlistBuilder }>({
  liveRoom: async ({ server }, use) => {
    const songs = [createHymn('Blessed Assurance'), createHymn('Amazing Grace')];
    await use(await openLiveRoom(server.url, songs, demoAccount));
  },

  setlist: async ({ liveRoom, server }, use) => {
    const { items, createRecord } = liveRoom;

    async function addItem(
      kind: SetlistItem['kind'],
      refId: string,
      fields = {},
    ): Promise<AddedItem> {
      const itemIndex = items.length;
      const item = { ...items[0], kind, refId, position: (itemIndex + 1) * 2 ** 20, ...fields };
      items.push({ ...item, id: await createRecord('/setlist-items', item) });
      return { refId, showItem: () => liveRoom.showSlide(itemIndex, 0) };
    }

    const timer = { mode: 'down', durationSec: 300, label: 'Service starts in', targetTime: null };
    const textSlide = { title: 'Announcement', notes: '', autoAdvanceSec: null };
    await use({
      async addMedia({ name, buffer }, fields) {
        const content = new Blob([new Uint8Array(buffer)]);
        const slide = await uploadMediaSlide(server.url, liveRoom, content, {
          title: name.split('.')[0],
          ...fields,
        });
        return addItem('media', slide.id);
      },
      addTimer: async fields =>
        addItem('timer', await createRecord('/timers', { ...timer, ...fields })),
      addText: async (fields, itemFields) =>
        addItem(
          'text',
          await createRecord('/text-slides', { ...textSlide, ...fields }),
          itemFields,
        ),
    });
  },
});
